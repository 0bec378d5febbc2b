import { clockAt, isTimeZone } from '@barbershop/core';
import { foldForSearch } from '@barbershop/core/search';
import ZONES from '@vvo/tzdb/time-zones-names.json';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { FieldFrame, inputText } from '@/components/field-frame';
import { inputKinds } from '@/components/input-kinds';
import { Stack } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useNow } from '@/hooks/use-now';

const MOST_SHOWN = 8;

export const zoneName = (zone: string) => zone.replace(/_/g, ' ');

/** Hermes cannot list its zones, and an old phone may not know the newest. */
function findZones(typed: string) {
  const wanted = foldForSearch(zoneName(typed));
  if (!wanted) return [];
  const having = (text: string) =>
    ZONES.filter((zone) => zoneName(zone).toLowerCase().includes(text));
  // Cities that start with it come first.
  return [...new Set([...having(`/${wanted}`), ...having(wanted)])]
    .slice(0, MOST_SHOWN)
    .filter(isTimeZone);
}

function ZoneSearch({
  onPick,
  onClose,
}: {
  onPick: (zone: string) => void;
  onClose: () => void;
}) {
  const { t } = useTranslation('salon');
  const now = useNow();
  const [typed, setTyped] = useState('');
  const zones = findZones(typed);
  return (
    <Sheet title={t('zone.label')} onClose={onClose}>
      <TextField
        {...inputKinds.search}
        label={t('zone.search')}
        hint={t('zone.searchHint')}
        icon="search"
        autoFocus
        value={typed}
        onChangeText={setTyped}
      />
      <Stack gap="sm">
        {zones.map((zone) => (
          <ListRow
            key={zone}
            title={zoneName(zone)}
            trailing={<Text>{clockAt(now, zone)}</Text>}
            onPress={() => onPick(zone)}
          />
        ))}
        {typed.trim() && zones.length === 0 ? (
          <Text role="status">{t('zone.none')}</Text>
        ) : null}
      </Stack>
    </Sheet>
  );
}

interface Props {
  value: string;
  error: string | undefined;
  onChange: (zone: string) => void;
}

export function TimeZonePicker({ value, error, onChange }: Props) {
  const { t } = useTranslation(['salon', 'common']);
  const now = useNow();
  const [searching, setSearching] = useState(false);
  return (
    <>
      <FieldFrame
        label={t('zone.label')}
        hint={t('zone.now', { time: clockAt(now, value) })}
        error={error}
      >
        <Stack grow>
          <Text style={inputText}>{zoneName(value)}</Text>
        </Stack>
        <Button
          label={t('common:actions.change')}
          aria-label={t('zone.change')}
          kind="plain"
          compact
          onPress={() => setSearching(true)}
        />
      </FieldFrame>
      {searching && (
        <ZoneSearch
          onClose={() => setSearching(false)}
          onPick={(zone) => {
            onChange(zone);
            setSearching(false);
          }}
        />
      )}
    </>
  );
}
