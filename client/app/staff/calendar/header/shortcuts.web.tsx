import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { Row } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useCalendarT } from '../booking-label';
import { styles } from './calendar-header-styles';
import type { ShortcutsProps } from './shortcuts';

const isForSomethingElse = (event: KeyboardEvent) =>
  event.ctrlKey ||
  event.metaKey ||
  event.altKey ||
  (event.target as Element).matches('input, textarea, select') ||
  document.querySelector('[aria-modal]') !== null;

/** The calendar's keys. They rest while a field has the focus, or a dialog or another tab is in front. */
export function Shortcuts({ shortcuts, listed }: ShortcutsProps) {
  const t = useCalendarT();
  const isInFront = useIsFocused();
  const [open, setOpen] = useState(false);

  const onKeyDown = useEffectEvent((event: KeyboardEvent) => {
    if (!isInFront || isForSomethingElse(event)) return;
    const shortcut = shortcuts.find(
      ({ key }) => key === event.key.toLowerCase(),
    );
    if (!shortcut?.onPress) return;
    event.preventDefault();
    shortcut.onPress();
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent) => onKeyDown(event);
    document.addEventListener('keydown', listener);
    return () => document.removeEventListener('keydown', listener);
  }, []);

  if (!listed || !matchMedia('(hover: hover)').matches) return null;
  return (
    <>
      <RoundButton
        icon="command"
        kind="plain"
        tone="neutral"
        label={t('glance:keys.title')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Sheet title={t('glance:keys.title')} onClose={() => setOpen(false)}>
          {shortcuts.map(({ key, cap, label }) => (
            <Row key={key} gap="md">
              <Text variant="label" centered style={styles.keyCap}>
                {cap}
              </Text>
              <Text>{label}</Text>
            </Row>
          ))}
        </Sheet>
      )}
    </>
  );
}
