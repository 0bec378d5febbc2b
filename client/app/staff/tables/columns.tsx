import {
  TABLE_COLUMNS,
  type ImportReport,
  type TableColumn,
  type TableKind,
} from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Row, Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { ChoiceRow } from './choice-row';
import type { Choices } from './use-import';

interface Props {
  kind: TableKind;
  report: ImportReport;
  choose: (changes: Choices) => void;
}

/** How the columns were understood, for the owner to correct. */
export function Columns({ kind, report, choose }: Props) {
  const { t } = useTranslation('tables');
  const { columns, headerLine, added, existing, questions } = report;
  const [open, setOpen] = useState(
    headerLine === null || added + existing + questions.length === 0,
  );
  const nameOf = (index: number) =>
    columns[index]?.heading || t('columns.number', { number: index + 1 });
  const namesOf = (areRead: boolean) =>
    columns
      .flatMap(({ meaning, heading, example }, index) =>
        Boolean(meaning) === areRead && (heading || example)
          ? nameOf(index)
          : [],
      )
      .join(', ');
  const [read, ignored] = [namesOf(true), namesOf(false)];
  const options = [null, ...TABLE_COLUMNS[kind]].map((value) => ({
    value,
    title: t(`meanings.${value ?? 'none'}`),
  }));

  const assign = (index: number, chosen: TableColumn | null) =>
    choose({
      columns: columns.map(({ meaning }, each) => {
        if (each === index) return chosen;
        return meaning === chosen ? null : meaning;
      }),
    });

  return (
    <Stack gap="sm">
      <Row>
        <Stack grow>
          <Text variant="section">{t('columns.title')}</Text>
        </Stack>
        <Button
          label={t(open ? 'columns.hide' : 'columns.change')}
          aria-expanded={open}
          kind="tinted"
          compact
          onPress={() => setOpen(!open)}
        />
      </Row>
      {read ? <Text>{t('columns.read', { names: read })}</Text> : null}
      {ignored ? <Text>{t('columns.ignored', { names: ignored })}</Text> : null}
      {headerLine !== null && headerLine > 1 && (
        <Text>{t('columns.startsAt', { line: headerLine })}</Text>
      )}
      {open && (
        <>
          <Toggle
            label={t('columns.hasHeader')}
            value={headerLine !== null}
            onChange={(hasHeader) => choose({ hasHeader, columns: undefined })}
          />
          {columns.map(({ example, meaning }, index) => (
            <ChoiceRow
              key={index}
              title={nameOf(index)}
              subtitle={example}
              options={options}
              value={meaning}
              onChange={(chosen) => assign(index, chosen)}
            />
          ))}
        </>
      )}
    </Stack>
  );
}
