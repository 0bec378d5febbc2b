/**
 * react-native-web works out an element's classes anew on each render, which
 * was most of the time that a day took to draw. These do it once for each look.
 */
import { StyleSheet } from 'react-native';
import type {
  PlainButtonProps,
  PlainProps,
  PlainTextProps,
} from './plain-props';

type Look = PlainProps['look'];

const resolve = StyleSheet as unknown as (looks: object[]) => [string];

function classesOver(defaults: object) {
  const { base } = StyleSheet.create({ base: defaults });
  const known = new WeakMap<Look, string>();
  return (look: Look) => {
    if (!known.has(look)) known.set(look, resolve([base, look])[0]);
    return known.get(look);
  };
}

const BOX = {
  flexShrink: 0,
  boxSizing: 'border-box',
  borderWidth: 0,
  borderStyle: 'solid',
};

const VIEW = {
  ...BOX,
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  padding: 0,
  alignItems: 'stretch',
  backgroundColor: 'transparent',
  textAlign: 'left',
};

const viewClasses = classesOver(VIEW);
const buttonClasses = classesOver({ ...VIEW, cursor: 'pointer' });
const spanClasses = classesOver({});
const textClasses = classesOver({
  ...BOX,
  maxWidth: '100%',
  overflow: 'hidden',
  whiteSpace: 'pre',
  textOverflow: 'ellipsis',
});
const fittedClasses = classesOver({ ...BOX, whiteSpace: 'pre' });

export function PlainView({ look, inline, testID, children }: PlainProps) {
  return (
    <div className={viewClasses(look)} style={inline} data-testid={testID}>
      {children}
    </div>
  );
}

export function PlainText({ look, inline, fitted, children }: PlainTextProps) {
  const classes = fitted ? fittedClasses : textClasses;
  return (
    <div className={classes(look)} style={inline}>
      {children}
    </div>
  );
}

export function PlainSpan({ look, children }: PlainProps) {
  return <span className={spanClasses(look)}>{children}</span>;
}

export function PlainButton(props: PlainButtonProps) {
  return (
    <button
      type="button"
      aria-label={props.label}
      className={`plain ${buttonClasses(props.look)}`}
      style={props.inline}
      onClick={({ detail, clientY, currentTarget }) =>
        props.onPress(
          detail > 0 ? clientY - currentTarget.getBoundingClientRect().top : 0,
        )
      }
    >
      {props.children}
    </button>
  );
}
