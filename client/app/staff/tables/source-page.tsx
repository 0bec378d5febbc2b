import { TABLE_BYTES, fieldMessage } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Icon } from '@/components/icon';
import { Row, Stack } from '@/components/layout';
import { RoundButton } from '@/components/round-button';
import { Segmented } from '@/components/segmented';
import { Text } from '@/components/text';
import { TextField } from '@/components/text-field';
import { useLocale } from '@/i18n';
import { pickFile } from '@/services/file-picker';
import type { ApiError } from '@/services/http';
import type { Import } from './use-import';

const KINDS = ['clients', 'bookings'] as const;

/** A text field that holds more than this is slow to draw. */
const LONGEST_SHOWN = 10_000;

export function SourcePage({ source, edit, write }: Import) {
  const { t } = useTranslation('tables');
  const locale = useLocale();
  const { kind, text, fileName } = source;

  async function pick() {
    const file = await pickFile();
    if (!file) return;
    const tooLarge: ApiError = {
      code: 'too_large',
      message: fieldMessage('table_large', locale),
    };
    await write.run(
      () => (file.size > TABLE_BYTES ? Promise.reject(tooLarge) : file.text()),
      { onDone: (read) => edit({ kind, text: read, fileName: file.name }) },
    );
  }

  return (
    <>
      <Segmented
        label={t('source.kind')}
        options={KINDS.map((value) => ({ value, label: t(`kinds.${value}`) }))}
        value={kind}
        onChange={(chosen) => edit({ ...source, kind: chosen })}
      />
      <Text>{t(`source.intro.${kind}`)}</Text>
      {fileName || text.length > LONGEST_SHOWN ? (
        <Card tone="accent">
          <Row>
            <Icon name="file-text" size={20} />
            <Stack grow>
              <Text variant="name">{fileName ?? t('source.pasted')}</Text>
            </Stack>
            <RoundButton
              icon="x"
              label={t('source.remove')}
              onPress={() => edit({ kind, text: '' })}
            />
          </Row>
        </Card>
      ) : (
        <TextField
          label={t('source.cells')}
          hint={t('source.cellsHint')}
          multiline
          numberOfLines={6}
          autoCapitalize="none"
          autoCorrect={false}
          value={text}
          onChangeText={(typed) => edit({ kind, text: typed })}
        />
      )}
      <Button
        label={t('source.pick')}
        icon="upload"
        kind="outlined"
        onPress={pick}
      />
    </>
  );
}
