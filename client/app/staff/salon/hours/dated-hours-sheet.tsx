import { clocksOf, type DatedHours, type Range } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Notice } from '@/components/notice';
import { NoData } from '@/components/query-state';
import { Sheet } from '@/components/sheet';
import { Toggle } from '@/components/toggle';
import { WriteNotice } from '@/components/write-notice';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { datedHoursApi } from '@/store/api/dated-hours';
import { DateField } from '../../calendar/date-field';
import { DayShifts } from './day-shifts';
import { useDatedHoursDraft, type HoursOwner } from './use-dated-hours-draft';
import { describeDay, firstDayOf } from './week';

interface Props {
  barber: HoursOwner;
  date: string;
  onClose: () => void;
}

function HoursForm({
  barber,
  date: firstDate,
  title,
  datedHours,
  onClose,
}: Props & { title: string; datedHours: DatedHours[] }) {
  const { t } = useTranslation(['salon', 'common', 'writes']);
  const salon = useSalon();
  const format = useFormat(salon);
  const draft = useDatedHoursDraft({
    barber,
    firstDate,
    datedHours,
    onSaved: onClose,
  });
  const { write, shifts, usual, salonHours } = draft;
  const describe = (minutes: Range[]) =>
    describeDay(minutes) || t(barber ? 'hours.dayOff' : 'hours.closed');
  const whenSwitchedOn =
    usual.length > 0
      ? clocksOf(usual)
      : firstDayOf(barber?.workingHours ?? salon.openingHours);

  const footer = (
    <>
      {write.error?.code === 'stale' ? (
        <Notice
          message={t('writes:clash')}
          detail={t('writes:changedTo', { value: describe(draft.stored) })}
        />
      ) : (
        <WriteNotice write={write} />
      )}
      <Button
        label={t('common:actions.save')}
        needsConnection
        busy={write.busy}
        disabled={!draft.isValid}
        onPress={draft.save}
      />
      {!draft.isUsual && (
        <Button
          label={t('dated.restore')}
          kind="plain"
          compact
          needsConnection
          disabled={write.busy}
          onPress={draft.restoreUsual}
        />
      )}
    </>
  );

  return (
    <Sheet
      dirty={draft.isEdited}
      busy={write.busy}
      {...{ title, footer, onClose }}
    >
      <DateField
        label={t('dated.date')}
        value={draft.date}
        isEnabled={(date) => date >= format.today}
        onChange={draft.setDate}
      />
      <Toggle
        label={t(barber ? 'dated.working' : 'dated.open')}
        hint={t('dated.usually', { hours: describe(usual) })}
        value={shifts.length > 0}
        onChange={(on) => draft.setShifts(on ? whenSwitchedOn : [])}
      />
      <DayShifts
        day={format.day(draft.date)}
        shifts={shifts}
        onChange={draft.setShifts}
      />
      {draft.isPastSalonHours && (
        <Card>
          <Toggle
            label={t('dated.openSalon')}
            hint={
              salonHours.length > 0
                ? t('dated.salonOpenOnly', { hours: describeDay(salonHours) })
                : t('dated.salonClosed')
            }
            value={draft.opensSalon}
            onChange={draft.setOpensSalon}
          />
        </Card>
      )}
    </Sheet>
  );
}

/** A barber's or the salon's hours for one date, in place of that weekday's. */
export function DatedHoursSheet(props: Props) {
  const { t } = useTranslation('salon');
  const query = datedHoursApi.useListDatedHoursQuery({
    salonId: useSalon().id,
  });
  const title = props.barber
    ? t('dated.barberTitle', { name: props.barber.name })
    : t('dated.salonTitle');
  if (query.currentData)
    return (
      <HoursForm
        {...props}
        title={title}
        datedHours={query.currentData.items}
      />
    );
  return (
    <Sheet title={title} onClose={props.onClose}>
      <NoData query={query} />
    </Sheet>
  );
}
