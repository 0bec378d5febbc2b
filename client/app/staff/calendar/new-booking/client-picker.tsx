import { LIMITS } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip } from '@/components/chip';
import { FieldError } from '@/components/field-frame';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { size } from '@/theme/tokens';
import { ChosenRow } from './chosen-row';
import { useMatches } from './use-matches';

export type ClientChoice =
  | { kind: 'searching'; text: string }
  | { kind: 'known'; id: string }
  | { kind: 'new'; name: string; phone: string };

interface Props {
  choice: ClientChoice;
  /** The known client's name, once it has loaded. */
  knownName: string | undefined;
  /** The server's messages, by field. */
  errors: Record<string, string> | undefined;
  onChange: (choice: ClientChoice) => void;
}

const NOBODY = { kind: 'searching', text: '' } as const;

const looksLikePhone = (text: string) => /^[\d\s()+-]{3,}$/.test(text);

/** Namesakes are told apart by the end of their phone number. */
function MatchChips({
  matches,
  onChange,
}: {
  matches: ReturnType<typeof useMatches>['matches'];
  onChange: Props['onChange'];
}) {
  return matches.map(({ id, name, phone }) => {
    const hasNamesake = matches.some(
      (other) => other.id !== id && other.name === name,
    );
    return (
      <Chip
        key={id}
        label={hasNamesake && phone ? `${name} · …${phone.slice(-3)}` : name}
        onPress={() => onChange({ kind: 'known', id })}
      />
    );
  });
}

function ClientSearch({
  text,
  onChange,
}: {
  text: string;
  onChange: Props['onChange'];
}) {
  const { t } = useTranslation('calendar');
  const { matches, hasMore, error } = useMatches(text);
  const typed = text.trim();
  const isPhone = looksLikePhone(typed);
  return (
    <Stack gap="xs">
      <TextField
        label={t('new.client')}
        placeholder={t('new.search')}
        icon="search"
        autoComplete="off"
        autoCorrect={false}
        autoCapitalize="words"
        maxLength={LIMITS.nameLength}
        value={text}
        onChangeText={(value) => onChange({ kind: 'searching', text: value })}
      />
      <Row wrap gap="none" style={styles.matches}>
        <MatchChips matches={matches} onChange={onChange} />
        <Chip
          icon="plus"
          label={
            typed ? t('new.addNamed', { name: typed }) : t('new.addClient')
          }
          onPress={() =>
            onChange({
              kind: 'new',
              name: isPhone ? '' : typed,
              phone: isPhone ? typed : '',
            })
          }
        />
      </Row>
      {hasMore && <Text variant="caption">{t('new.moreMatches')}</Text>}
      <FieldError
        message={error?.code === 'offline' ? undefined : error?.message}
      />
    </Stack>
  );
}

function NewClient({
  choice,
  errors,
  onChange,
}: Omit<Props, 'knownName'> & { choice: { kind: 'new' } }) {
  const { t } = useTranslation('calendar');
  const { matches } = useMatches(choice.phone, {
    skip: choice.phone.replace(/\D/g, '').length < 7,
  });
  return (
    <Stack gap="xs">
      <Row style={styles.fields}>
        <Stack grow>
          <TextField
            label={t('new.name')}
            autoComplete="off"
            autoCapitalize="words"
            value={choice.name}
            error={errors?.['newClient.name']}
            onChangeText={(name) => onChange({ ...choice, name })}
          />
        </Stack>
        <Stack grow>
          <TextField
            label={t('new.phone')}
            autoComplete="off"
            inputMode="tel"
            value={choice.phone}
            error={errors?.['newClient.phone']}
            hint={matches.length > 0 ? t('new.mayExist') : undefined}
            onChangeText={(phone) => onChange({ ...choice, phone })}
          />
        </Stack>
      </Row>
      <Row wrap gap="none" style={styles.matches}>
        <MatchChips matches={matches} onChange={onChange} />
        <Chip
          icon="search"
          label={t('new.searchInstead')}
          onPress={() => onChange({ kind: 'searching', text: choice.name })}
        />
      </Row>
    </Stack>
  );
}

export function ClientPicker({ choice, knownName, errors, onChange }: Props) {
  const { t } = useTranslation(['calendar', 'common']);
  if (choice.kind === 'searching')
    return <ClientSearch text={choice.text} onChange={onChange} />;
  if (choice.kind === 'new')
    return <NewClient {...{ choice, errors, onChange }} />;
  return (
    <ChosenRow
      icon="user"
      title={knownName ?? t('common:states.loading')}
      label={t('new.changeClient')}
      onPress={() => onChange(NOBODY)}
    />
  );
}

const styles = StyleSheet.create({
  matches: { minHeight: size.touch, columnGap: 6 },
  fields: { alignItems: 'flex-start' },
});
