import { LIMITS, type ListedClient } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '@/components/chip';
import { FieldError } from '@/components/field-frame';
import { looksLikePhone } from '@/components/input-kinds';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useClientHint } from '@/hooks/use-client-hint';
import { size } from '@/theme/tokens';
import { ChosenRow } from './chosen-row';
import { useMatches } from './use-matches';

export type ClientChoice =
  | { kind: 'searching'; text: string }
  | { kind: 'known'; id: string }
  | { kind: 'new'; name: string; phone: string }
  | { kind: 'noName' };

export const NOBODY_YET = { kind: 'searching', text: '' } as const;

/** The fields of a request that name the chosen client. */
export function clientFieldsOf(choice: ClientChoice) {
  if (choice.kind === 'known') return { clientProfileId: choice.id };
  if (choice.kind !== 'new') return undefined;
  return { newClient: { name: choice.name, phone: choice.phone } };
}

export const isTyped = (choice: ClientChoice) =>
  choice.kind === 'new' ||
  (choice.kind === 'searching' && choice.text.trim() !== '');

/** Whether the picker shows this refusal beside its own fields. */
export const isAboutClient = (fields: Record<string, string> = {}) =>
  Object.keys(fields).some((path) => path.startsWith('newClient.'));

interface Props {
  choice: ClientChoice;
  /** The chosen client's record, once it has loaded. */
  known: ListedClient | undefined;
  offersNoName?: boolean;
  /** The server's messages, by field. */
  errors: Record<string, string> | undefined;
  onChange: (choice: ClientChoice) => void;
}

function MatchChips({
  matches,
  onChange,
}: Pick<Props, 'onChange'> & { matches: ListedClient[] }) {
  const hintOf = useClientHint();
  return matches.map((client) => {
    const { id, name } = client;
    const hasNamesake = matches.some(
      (other) => other.id !== id && other.name === name,
    );
    return (
      <Chip
        key={id}
        icon="user"
        label={hasNamesake ? `${name} · ${hintOf(client)}` : name}
        onPress={() => onChange({ kind: 'known', id })}
      />
    );
  });
}

/** The matches are above the field, where the keyboard cannot cover them. */
function ClientSearch({ choice, offersNoName, onChange }: Props) {
  const { t } = useTranslation('booking');
  const text = choice.kind === 'searching' ? choice.text : '';
  const { matches, hasMore, error } = useMatches(text);
  const typed = text.trim();
  const details = looksLikePhone(typed)
    ? { name: '', phone: typed }
    : { name: typed, phone: '' };
  return (
    <Stack gap="xs">
      {hasMore && <Text variant="caption">{t('client.moreMatches')}</Text>}
      {matches.length > 0 && (
        <ScrollView keyboardShouldPersistTaps="handled" style={styles.found}>
          <Row wrap gap="none" style={styles.matches}>
            <MatchChips matches={matches} onChange={onChange} />
          </Row>
        </ScrollView>
      )}
      <Row>
        <Stack grow>
          <TextField
            hideLabel
            label={t('client.label')}
            placeholder={t('client.search')}
            icon="search"
            autoComplete="off"
            autoCorrect={false}
            autoCapitalize="words"
            maxLength={LIMITS.nameLength}
            value={text}
            onChangeText={(value) =>
              onChange({ kind: 'searching', text: value })
            }
          />
        </Stack>
        {typed !== '' && (
          <Chip
            icon="user-plus"
            label={t('client.add')}
            aria-label={t('client.addNamed', { name: typed })}
            onPress={() => onChange({ kind: 'new', ...details })}
          />
        )}
        {typed === '' && offersNoName && (
          <Chip
            label={t('client.noName')}
            selected={choice.kind === 'noName'}
            onPress={() => onChange({ kind: 'noName' })}
          />
        )}
      </Row>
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
}: Props & { choice: { kind: 'new' } }) {
  const { t } = useTranslation('booking');
  const isWholePhone = choice.phone.replace(/\D/g, '').length >= 7;
  const { matches } = useMatches(isWholePhone ? choice.phone : '');
  return (
    <Stack gap="xs">
      <Row style={styles.fields}>
        <Stack grow>
          <TextField
            label={t('client.name')}
            autoComplete="off"
            autoCapitalize="words"
            value={choice.name}
            error={errors?.['newClient.name']}
            onChangeText={(name) => onChange({ ...choice, name })}
          />
        </Stack>
        <Stack grow>
          <TextField
            label={t('client.phone')}
            autoComplete="off"
            inputMode="tel"
            value={choice.phone}
            error={errors?.['newClient.phone']}
            hint={matches.length > 0 ? t('client.mayExist') : undefined}
            onChangeText={(phone) => onChange({ ...choice, phone })}
          />
        </Stack>
      </Row>
      <Row wrap gap="none" style={styles.matches}>
        <MatchChips matches={matches} onChange={onChange} />
        <Chip
          icon="search"
          label={t('client.searchInstead')}
          onPress={() => onChange({ kind: 'searching', text: choice.name })}
        />
      </Row>
    </Stack>
  );
}

export function ClientPicker(props: Props) {
  const { t } = useTranslation(['booking', 'common']);
  const hintOf = useClientHint();
  const { choice, known, onChange } = props;
  if (choice.kind === 'new') return <NewClient {...props} choice={choice} />;
  if (choice.kind !== 'known') return <ClientSearch {...props} />;
  return (
    <ChosenRow
      icon="user"
      title={known?.name ?? t('common:states.loading')}
      note={known && hintOf(known)}
      label={t('client.change')}
      onPress={() => onChange(NOBODY_YET)}
    />
  );
}

const styles = StyleSheet.create({
  // More would push the field under a small phone's keyboard.
  found: { maxHeight: 3.5 * size.touch },
  matches: { columnGap: 6 },
  fields: { alignItems: 'flex-start' },
});
