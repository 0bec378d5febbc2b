import { useNavigation } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, size, space } from '@/theme/tokens';
import { Frozen } from './frozen';
import { Row, Stack } from './layout';
import { OfflineNotice } from './offline-notice';
import { RoundButton } from './round-button';
import { ScrollArea } from './scroll-area';
import { Text } from './text';
import { useClearOfToasts } from './toast';

interface Props {
  title: string;
  /** A screen pushed over the tabs: it has a Back button and keeps clear of the home bar. */
  pushed?: boolean;
  /** For steps within one screen. */
  onBack?: () => void;
  /** Round buttons beside the title. */
  actions?: ReactNode;
  /** Stays in view under the content, and above the keyboard. */
  footer?: ReactNode;
  /** False when the content is a list that scrolls by itself. */
  scrolls?: boolean;
  /** Its write is under way, so the choices are fixed. */
  busy?: boolean;
  children: ReactNode;
}

export function Screen({
  title,
  pushed,
  onBack,
  actions,
  footer,
  scrolls = true,
  busy,
  children,
}: Props) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goBack =
    onBack ??
    (pushed && navigation.canGoBack() ? navigation.goBack : undefined);
  const [footerHeight, setFooterHeight] = useState(0);
  useClearOfToasts('footerHeight', footer ? footerHeight : 0);
  const buttons = footer && (
    <Stack
      gap="sm"
      style={[styles.column, styles.footer]}
      onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
    >
      {footer}
    </Stack>
  );
  return (
    <SafeAreaView
      role="main"
      edges={pushed ? undefined : ['top']}
      style={styles.ground}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <Stack gap="sm" style={[styles.column, styles.header]}>
          <Row>
            {goBack && (
              <RoundButton
                icon="arrow-left"
                label={t('actions.back')}
                onPress={goBack}
              />
            )}
            <Text variant="title" numberOfLines={2} style={styles.title}>
              {title}
            </Text>
            {actions}
          </Row>
          <OfflineNotice />
        </Stack>
        {scrolls ? (
          <ScrollArea
            tabIndex={0}
            style={styles.fill}
            contentStyle={[styles.column, styles.content]}
            footer={buttons}
          >
            <Frozen when={busy}>{children}</Frozen>
          </ScrollArea>
        ) : (
          <>
            <View style={[styles.column, styles.list]}>{children}</View>
            {buttons}
          </>
        )}
      </KeyboardAvoidingView>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  ground: { flex: 1, backgroundColor: colors.ground },
  fill: { flex: 1 },
  // In a browser, one long word would otherwise push the buttons off the screen.
  title: { flex: 1, minWidth: 0 },
  column: {
    width: '100%',
    maxWidth: size.content,
    alignSelf: 'center',
    paddingHorizontal: space.lg,
  },
  header: {
    minHeight: size.touch + 2 * space.md,
    justifyContent: 'center',
    paddingVertical: space.md,
  },
  content: {
    gap: space.md,
    paddingTop: space.xs,
    paddingBottom: space.xl,
  },
  list: { flex: 1, gap: space.md },
  footer: { paddingVertical: space.md },
});
