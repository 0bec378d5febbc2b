import type { TableKind } from '@barbershop/core';
import { useTranslation } from 'react-i18next';
import { Card } from '@/components/card';
import { IconLine } from '@/components/icon-line';
import { Text } from '@/components/text';
import { Toggle } from '@/components/toggle';
import { Columns } from './columns';
import { ProblemList } from './problem-list';
import { Questions } from './questions';
import type { Choices, Preview } from './use-import';

const COUNTS = [
  ['newClients', 'user-plus'],
  ['existing', 'check'],
  ['leftOut', 'slash'],
] as const;

const SWITCHES = ['overtime', 'useMemberships', 'fillIn'] as const;

interface Props extends Preview {
  kind: TableKind;
  choose: (changes: Choices) => void;
}

export function PreviewPage({ kind, report, choices, choose }: Props) {
  const { t } = useTranslation('tables');
  const { added, examples, offers } = report;
  return (
    <>
      <Card tone={added > 0 ? 'accent' : undefined}>
        <Text variant="name">{t(`preview.${kind}`, { count: added })}</Text>
        {examples.map(({ line, text }) => (
          <IconLine key={line} icon="plus" text={text} />
        ))}
        {added > examples.length && (
          <IconLine
            icon="more-horizontal"
            text={t('preview.more', { more: added - examples.length })}
          />
        )}
        {COUNTS.filter(([name]) => report[name] > 0).map(([name, icon]) => (
          <IconLine
            key={name}
            icon={icon}
            text={t(`preview.${name}`, { total: report[name] })}
          />
        ))}
      </Card>
      <Questions {...{ report, choices, choose }} />
      {SWITCHES.filter((name) => offers[name] > 0).map((name) => (
        <Toggle
          key={name}
          label={t(`offers.${name}`, { total: offers[name] })}
          hint={t(`offerHints.${name}`)}
          value={choices[name] ?? false}
          onChange={(isOn) => choose({ [name]: isOn })}
        />
      ))}
      <ProblemList {...report} />
      <Columns {...{ kind, report, choose }} />
    </>
  );
}
