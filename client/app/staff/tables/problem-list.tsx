import type { ImportReport } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useWrite } from '@/hooks/use-write';
import { sharing } from '@/services/sharing';

const FIRST_SHOWN = 5;
const MORE = 50;

export function ProblemList({ problems, problemText }: ImportReport) {
  const { t } = useTranslation(['tables', 'common']);
  const [shown, setShown] = useState(FIRST_SHOWN);
  const write = useWrite();
  const copies = sharing.textAction === 'copy';
  if (problems.length === 0) return null;

  const handOver = () =>
    copies
      ? write.run(() => sharing.sendText(problemText), {
          done: () => t('problems.copied'),
        })
      : write.run(() =>
          sharing.sendFile(
            'problem-lines.csv',
            `\ufeff${problemText}`,
            'text/csv',
          ),
        );

  return (
    <Card tone="warning">
      <Text variant="name">
        {t('problems.title', { count: problems.length })}
      </Text>
      <Stack gap="sm" role="list">
        {problems.slice(0, shown).map(({ line, message }) => (
          <Stack key={line} gap="none" role="listitem">
            <Text variant="label">{t('line', { line })}</Text>
            <Text>{message}</Text>
          </Stack>
        ))}
      </Stack>
      {problems.length > shown && (
        <Button
          label={t('common:actions.more')}
          kind="plain"
          compact
          onPress={() => setShown(shown + MORE)}
        />
      )}
      <Button
        label={t(`problems.${sharing.textAction}`)}
        icon={copies ? 'copy' : 'share-2'}
        kind="outlined"
        compact
        onPress={handOver}
      />
    </Card>
  );
}
