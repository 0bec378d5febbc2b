import { useCallback, useMemo, useRef, useState, type ReactNode } from 'react';
import {
  ScrollView,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { colors, radius, shadow, size, space } from '@/theme/tokens';
import {
  ErrorsInViewContext,
  ShowFirstErrorContext,
  type ErrorsInView,
} from './errors-in-view';
import { Icon } from './icon';

/** Above an error, for its field and the field's label. */
const FIELD_HEIGHT = size.control + 2 * space.xl;
/** No more than this below the edge is only padding. */
const END_SLACK = space.xl;

const spanOf = (view: View, content: View) =>
  new Promise<{ top: number; bottom: number }>((resolve) =>
    view.measureLayout(content, (_left, top, _width, height) =>
      resolve({ top, bottom: top + height }),
    ),
  );

interface Props {
  style: StyleProp<ViewStyle>;
  contentStyle: StyleProp<ViewStyle>;
  /** Lets a keyboard scroll content that may have no control in it. */
  tabIndex?: 0;
  /** Stays in view under the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** Content that scrolls, says so while there is more below, and keeps its errors in view. */
export function ScrollArea({
  style,
  contentStyle,
  tabIndex,
  footer,
  children,
}: Props) {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const errorViews = useRef(new Set<View>());
  const extent = useRef({ scrolled: 0, height: Infinity, contentHeight: 0 });
  const [hasMore, setHasMore] = useState(false);

  function note(change: Partial<typeof extent.current>) {
    const { scrolled, height, contentHeight } = Object.assign(
      extent.current,
      change,
    );
    setHasMore(contentHeight - scrolled - height > END_SLACK);
  }

  const showFirstError = useCallback(() => {
    // After the layout that the error itself changes.
    requestAnimationFrame(async () => {
      const within = content.current;
      if (!within) return;
      const spans = await Promise.all(
        [...errorViews.current].map((view) => spanOf(view, within)),
      );
      const [first] = spans.sort((a, b) => a.top - b.top);
      const { scrolled, height } = extent.current;
      if (
        !first ||
        (first.top >= scrolled && first.bottom <= scrolled + height)
      )
        return;
      const y = Math.max(first.top - FIELD_HEIGHT, first.bottom - height, 0);
      scroller.current?.scrollTo({ y, animated: false });
    });
  }, []);

  const errors = useMemo<ErrorsInView>(
    () => ({
      add(view) {
        errorViews.current.add(view);
        showFirstError();
        return () => errorViews.current.delete(view);
      },
    }),
    [showFirstError],
  );

  return (
    <>
      <View style={style}>
        <ScrollView
          ref={scroller}
          testID="scroll area"
          keyboardShouldPersistTaps="handled"
          tabIndex={tabIndex}
          scrollEventThrottle={16}
          onScroll={({ nativeEvent }) =>
            note({ scrolled: nativeEvent.contentOffset.y })
          }
          onLayout={({ nativeEvent }) =>
            note({ height: nativeEvent.layout.height })
          }
          onContentSizeChange={(_width, contentHeight) =>
            note({ contentHeight })
          }
          contentContainerStyle={styles.grow}
        >
          <View
            ref={content}
            collapsable={false}
            style={[styles.grow, contentStyle]}
          >
            <ErrorsInViewContext value={errors}>{children}</ErrorsInViewContext>
          </View>
        </ScrollView>
        {hasMore && (
          <View testID="more below" style={styles.more}>
            <Icon name="chevrons-down" size={16} color={colors.onAccent} />
          </View>
        )}
      </View>
      {/* A sheet is rendered inside a screen's area, which must not measure this footer's errors. */}
      <ErrorsInViewContext value={null}>
        <ShowFirstErrorContext value={showFirstError}>
          {footer}
        </ShowFirstErrorContext>
      </ErrorsInViewContext>
    </>
  );
}

const styles = StyleSheet.create({
  grow: { flexGrow: 1 },
  more: {
    ...shadow,
    position: 'absolute',
    bottom: space.xs,
    alignSelf: 'center',
    paddingHorizontal: space.md,
    paddingVertical: 2,
    borderRadius: radius.full,
    backgroundColor: colors.body,
    pointerEvents: 'none',
  },
});
