export interface Shortcut {
  /** As a keyboard event names it, in lower case. */
  key: string;
  /** As the key is printed. */
  cap: string;
  label: string;
  /** Left out while it has nothing to do. */
  onPress: (() => void) | undefined;
}

export interface ShortcutsProps {
  shortcuts: Shortcut[];
  /** Shows a button that lists them. */
  listed: boolean;
}

/** React Native reports no keys outside a text field. */
export const Shortcuts = (_props: ShortcutsProps) => null;
