import type { ImportInput, ImportReport, TableKind } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSalon } from '@/hooks/use-account';
import { useWrite } from '@/hooks/use-write';
import { tablesApi } from '@/store/api/tables';

export interface Source {
  kind: TableKind;
  text: string;
  fileName?: string;
}

export type Choices = Omit<ImportInput, 'kind' | 'text' | 'preview'>;

/** Kept together, so that the import gets the very choices whose preview is on screen. */
export interface Preview {
  choices: Choices;
  report: ImportReport;
}

const FIRST_CHOICES: Choices = { fillIn: true, useMemberships: true };

export function useImport() {
  const { t } = useTranslation('tables');
  const salonId = useSalon().id;
  const write = useWrite({ inline: true });
  const [source, setSource] = useState<Source>({ kind: 'clients', text: '' });
  const [preview, setPreview] = useState<Preview>();
  const [result, setResult] = useState<ImportReport>();
  // They outlast a mended table, so that nothing is asked twice.
  const [names, setNames] = useState<Choices>({});
  const { kind, text } = source;

  const check = (choices: Choices) =>
    write.send(
      tablesApi.endpoints.previewImport,
      { salonId, body: { kind, text, ...choices, preview: true } },
      {
        onDone(report) {
          setPreview({ choices, report });
          setNames({ barbers: choices.barbers, services: choices.services });
        },
      },
    );

  function commit({ choices, report }: Preview) {
    const columns = report.columns.map(({ meaning }) => meaning);
    const request = { salonId, body: { kind, text, ...choices, columns } };
    return write.send(tablesApi.endpoints.importTable, request, {
      id: 'import',
      doneAfterLeaving: () => t('result.finished'),
      onDone: setResult,
    });
  }

  return {
    ...{ write, source, preview, result, commit },
    isImporting: write.isBusy('import'),
    start: () => check({ ...FIRST_CHOICES, ...names }),
    choose: (changes: Choices) => check({ ...preview?.choices, ...changes }),
    /** Goes back to the first page. */
    edit(next: Source) {
      write.reset();
      setSource(next);
      setPreview(undefined);
      setResult(undefined);
    },
  };
}

export type Import = ReturnType<typeof useImport>;
