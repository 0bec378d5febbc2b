import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { useCalendarT } from '../booking-label';
import type { Zoom } from '../grid/use-zoom';

interface Props {
  zoom: Zoom;
  /** Adds a button for the whole day, at which zooming out ends anyway. */
  spelledOut?: boolean;
}

export function ZoomButtons({ zoom, spelledOut }: Props) {
  const t = useCalendarT();
  const step = (way: 'in' | 'out', onPress?: () => void) => (
    <RoundButton
      repeatable
      icon={`zoom-${way}`}
      kind={spelledOut ? 'tinted' : 'plain'}
      label={t(`glance:zoom.${way}`)}
      disabled={!onPress}
      onPress={onPress}
    />
  );
  return (
    <Row gap={spelledOut ? 'sm' : 'none'}>
      {step('out', zoom.zoomOut)}
      {step('in', zoom.zoomIn)}
      {spelledOut && (
        <Button
          compact
          grow
          kind="tinted"
          icon="minimize-2"
          label={t('glance:zoom.wholeDay')}
          disabled={!zoom.zoomOut}
          onPress={() => zoom.zoomTo()}
        />
      )}
    </Row>
  );
}
