import { EXPORT_KINDS, type ExportKind } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Sheet } from '@/components/sheet';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useFormat } from '@/hooks/use-format';
import { useWrite } from '@/hooks/use-write';
import { sharing } from '@/services/sharing';
import { tablesApi } from '@/store/api/tables';

export function ExportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('tables');
  const salon = useSalon();
  const { today } = useFormat(salon);
  const write = useWrite();

  const save = (kind: ExportKind) =>
    write.run(
      async ({ send }) => {
        let text = '';
        let cursor: string | undefined;
        do {
          const page = await send(tablesApi.endpoints.exportTable, {
            salonId: salon.id,
            query: { kind, cursor },
          });
          text += page.text;
          cursor = page.next;
        } while (cursor);
        await sharing.sendFile(`${kind}-${today}.csv`, text, 'text/csv');
      },
      { id: kind },
    );

  return (
    <Sheet title={t('export.title')} onClose={onClose}>
      <Text>{t('export.intro')}</Text>
      {EXPORT_KINDS.map((kind) => (
        <Button
          key={kind}
          label={t(`export.kinds.${kind}`)}
          icon="download"
          kind="outlined"
          busy={write.isBusy(kind)}
          needsConnection
          onPress={() => save(kind)}
        />
      ))}
    </Sheet>
  );
}
