import { overtimeOf, toIso, type Range } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useBarberDay } from '../data/use-barber-day';
import { useTeam } from '../data/use-team';
import { OvertimeNotice } from './overtime-notice';

interface Question {
  staffId: string;
  /** The booking's time as it would be, in instants. */
  range: Range;
  onAccept: () => void;
}

/** Says by how much a booking is outside the hours or over a block, and asks for a yes. */
function OvertimeSheet({
  staffId,
  range,
  onAccept,
  onClose,
}: Question & { onClose: () => void }) {
  const { t } = useTranslation('booking');
  const format = useFormat(useSalon());
  const { nameOf } = useTeam();
  const { day, calendar } = useBarberDay({ staffId, start: range.start });
  const times = { startAt: toIso(range.start), endAt: toIso(range.end) };
  return (
    <Sheet
      title={t('overtime.title', { barber: nameOf(staffId) })}
      onClose={onClose}
      footer={
        <Row wrap>
          <Button
            grow
            kind="outlined"
            label={t('overtime.decline')}
            onPress={onClose}
          />
          <Button
            grow
            needsConnection
            label={t('overtime.accept')}
            onPress={onAccept}
          />
        </Row>
      }
    >
      <OvertimeNotice
        overtime={day && overtimeOf(day, range)}
        blocks={calendar?.blocks}
      />
      <Text>
        {format.day(format.dateOf(range.start))}, {format.span(times)}.{' '}
        {t('overtime.onlyThis')}
      </Text>
    </Sheet>
  );
}

/** Gives the sheet, to be rendered inside the one that asks, and the function that opens it. */
export function useOvertimeQuestion() {
  const [asked, ask] = useState<Question>();
  const sheet = asked && (
    <OvertimeSheet
      {...asked}
      onClose={() => ask(undefined)}
      onAccept={() => {
        ask(undefined);
        asked.onAccept();
      }}
    />
  );
  return [sheet, ask] as const;
}
