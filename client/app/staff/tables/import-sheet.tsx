import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Notice } from '@/components/notice';
import { Sheet, type SheetProps } from '@/components/sheet';
import { WriteNotice } from '@/components/write-notice';
import { ImportProgress } from './import-progress';
import { PreviewPage } from './preview-page';
import { ProblemList } from './problem-list';
import { SourcePage } from './source-page';
import { useImport } from './use-import';

export function ImportSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation('tables');
  const flow = useImport();
  const { write, source, preview, result, edit } = flow;
  const { kind } = source;

  const page = (props: Omit<SheetProps, 'onClose'>, button: ReactNode) => (
    <Sheet
      {...props}
      busy={write.busy}
      onClose={onClose}
      footer={
        <>
          <WriteNotice write={write} />
          {flow.isImporting && <ImportProgress />}
          {button}
        </>
      }
    />
  );

  if (result) {
    const next = kind === 'clients' ? 'bookings' : undefined;
    const children = (
      <>
        <Notice
          tone="accent"
          icon="check-circle"
          message={t(`result.${kind}`, {
            total: result.added + result.existing,
          })}
        />
        <ProblemList {...result} />
        {result.problems.length > 0 && (
          <Button
            label={t('result.mend')}
            icon="edit-2"
            kind="outlined"
            onPress={() => edit({ kind, text: result.problemText })}
          />
        )}
        {next && (
          <Button
            label={t('result.next')}
            icon="calendar"
            kind="outlined"
            onPress={() => edit({ kind: next, text: '' })}
          />
        )}
      </>
    );
    return page(
      { title: t('result.title'), children },
      <Button label={t('result.done')} onPress={onClose} />,
    );
  }

  if (preview) {
    const { added, offers } = preview.report;
    const fillsIn = preview.choices.fillIn && offers.fillIn > 0;
    return page(
      {
        title: t('preview.title'),
        dirty: true,
        onBack: write.busy ? undefined : () => edit(source),
        children: <PreviewPage {...preview} kind={kind} choose={flow.choose} />,
      },
      <Button
        label={
          added === 0 && fillsIn
            ? t('commit.details')
            : t(`commit.${kind}`, { count: added })
        }
        disabled={added === 0 && !fillsIn}
        busy={write.busy}
        needsConnection
        onPress={() => flow.commit(preview)}
      />,
    );
  }

  const hasText = /\S/.test(source.text);
  return page(
    {
      title: t('source.title'),
      dirty: hasText,
      children: <SourcePage {...flow} />,
    },
    <Button
      label={t('source.check')}
      disabled={!hasText && !source.fileName}
      busy={write.busy}
      needsConnection
      onPress={flow.start}
    />,
  );
}
