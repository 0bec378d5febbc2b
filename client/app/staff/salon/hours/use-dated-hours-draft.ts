import {
  clocksOf,
  field,
  hoursOn,
  minutesOf,
  subtractRanges,
  type ClockRange,
  type DatedHours,
  type StaffMember,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { datedHoursApi } from '@/store/api/dated-hours';

/** Whose hours they are. Null is the salon. */
export type HoursOwner = Pick<
  StaffMember,
  'id' | 'name' | 'workingHours'
> | null;

interface Source {
  barber: HoursOwner;
  firstDate: string;
  datedHours: DatedHours[];
  onSaved: () => void;
}

export function useDatedHoursDraft({
  barber,
  firstDate,
  datedHours,
  onSaved,
}: Source) {
  const { t } = useTranslation();
  const salon = useSalon();
  const write = useWrite({ inline: true });
  const staffId = barber?.id ?? null;
  const versionOn = (date: string) =>
    datedHours.find((one) => one.date === date && one.staffId === staffId)
      ?.version ?? 0;
  const [date, setDate] = useState(firstDate);
  const [opensSalon, setOpensSalon] = useState(true);
  // Until the user edits them, the hours and their version follow the server's.
  const [edit, setEdit] = useState<{
    shifts: ClockRange[];
    version?: number;
  }>();

  const stored = hoursOn(salon, barber, date, datedHours);
  const shifts = edit?.shifts ?? clocksOf(stored);
  const isValid = field.dayHours.safeParse(shifts).success;
  const salonHours = hoursOn(salon, null, date, datedHours);
  const isPastSalonHours =
    barber !== null &&
    isValid &&
    subtractRanges(minutesOf(shifts), salonHours).length > 0;

  const send = (ranges: ClockRange[] | null) =>
    write.send(
      datedHoursApi.endpoints.setDatedHours,
      {
        salonId: salon.id,
        body: {
          staffId,
          date,
          ranges,
          openSalon: isPastSalonHours && opensSalon,
          version: edit?.version ?? versionOn(date),
        },
      },
      {
        done: () => t('saved'),
        onDone: onSaved,
        // The sheet now shows the other device's hours, so saving again is a choice.
        onRefused: ({ code }) => code === 'stale' && setEdit({ shifts }),
      },
    );

  return {
    write,
    date,
    shifts,
    stored,
    salonHours,
    usual: hoursOn(salon, barber, date, []),
    isValid,
    isEdited: edit !== undefined,
    isUsual: versionOn(date) === 0,
    isPastSalonHours,
    opensSalon,
    setOpensSalon,
    setShifts: (changed: ClockRange[]) =>
      setEdit({ version: versionOn(date), ...edit, shifts: changed }),
    setDate(chosen: string) {
      setDate(chosen);
      setEdit(edit && { ...edit, version: versionOn(chosen) });
      write.reset();
    },
    save: () => send(shifts),
    restoreUsual: () => send(null),
  };
}
