import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { Icon } from '@/components/icon';
import { Stack } from '@/components/layout';
import { Segmented } from '@/components/segmented';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useCalendarT } from '../booking-label';
import type { Zoom } from '../grid/use-zoom';
import { VIEWS, type CalendarView } from '../use-calendar-route';
import { HeaderPill } from './header-pill';
import { ZoomButtons } from './zoom-buttons';

interface Props {
  view: CalendarView;
  onChange: (view: CalendarView) => void;
}

export function ViewTabs({ view, onChange }: Props) {
  const t = useCalendarT();
  return (
    <Segmented
      label={t('header.view')}
      options={VIEWS.map((value) => ({ value, label: t(`views.${value}`) }))}
      value={view}
      onChange={onChange}
    />
  );
}

const ICONS = { day: 'columns', week: 'grid', list: 'list' } as const;
/** Below this, the date needs the room of the view's name. */
const ROOM_FOR_NAME = 375;

/** On a phone, the views and the zoom share one button. */
export function ViewMenu({ view, zoom, onChange }: Props & { zoom?: Zoom }) {
  const t = useCalendarT();
  const { width, fontScale } = useWindowDimensions();
  const [open, setOpen] = useState(false);
  const name = t(`views.${view}`);
  const isNamed = width / fontScale >= ROOM_FOR_NAME;
  return (
    <>
      <HeaderPill
        aria-label={t('glance:view.button', { view: name })}
        label={isNamed ? name : undefined}
        tone="neutral"
        onPress={() => setOpen(true)}
      >
        <Icon
          name={isNamed ? 'chevron-down' : ICONS[view]}
          size={isNamed ? 16 : 20}
        />
      </HeaderPill>
      {open && (
        <Sheet title={t('header.view')} onClose={() => setOpen(false)}>
          <ViewTabs
            view={view}
            onChange={(picked) => {
              setOpen(false);
              onChange(picked);
            }}
          />
          {zoom && (
            <Stack gap="xs">
              <Text variant="label">{t('glance:zoom.title')}</Text>
              <ZoomButtons zoom={zoom} spelledOut />
              <Text variant="caption">{t('glance:zoom.hint')}</Text>
            </Stack>
          )}
        </Sheet>
      )}
    </>
  );
}
