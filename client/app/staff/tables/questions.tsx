import type { ImportQuestion } from '@barbershop/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/button';
import { Stack } from '@/components/layout';
import { Text } from '@/components/text';
import { useSalon } from '@/hooks/use-account';
import { useClientHint } from '@/hooks/use-client-hint';
import { useFormat } from '@/hooks/use-format';
import { salonsApi } from '@/store/api/salons';
import { ChoiceRow, type Option } from './choice-row';
import type { Choices, Preview } from './use-import';

const SHOWN_AT_ONCE = 30;
const DATE_ORDERS = ['day-first', 'month-first'] as const;

export function Questions({
  report: { questions, unclearDate },
  choices,
  choose,
}: Preview & { choose: (changes: Choices) => void }) {
  const { t } = useTranslation(['tables', 'common']);
  const salon = useSalon();
  const format = useFormat(salon);
  const hintOf = useClientHint();
  const team = salonsApi.useListStaffQuery({ salonId: salon.id });
  const services = salonsApi.useListServicesQuery({ salonId: salon.id });
  const [shown, setShown] = useState(SHOWN_AT_ONCE);
  if (questions.length === 0 && !unclearDate) return null;

  function optionsFor({ about, namesakes }: ImportQuestion): Option<string>[] {
    if (about !== 'clients') {
      return ((about === 'barbers' ? team : services).data?.items ?? [])
        .filter(({ active }) => active)
        .map(({ id, name }) => ({ value: id, title: name }));
    }
    return [
      ...namesakes.map((client) => ({
        value: client.id,
        title: client.name,
        subtitle: hintOf(client),
      })),
      { value: 'new', title: t('questions.newClient') },
    ];
  }

  const whereOf = ({ about, line, lines, startAt }: ImportQuestion) =>
    about === 'clients' || lines === 1
      ? `${t('line', { line })} · ${format.moment(startAt)}`
      : t('questions.lines', { count: lines });

  return (
    <Stack gap="sm">
      <Text variant="section">{t('questions.title')}</Text>
      {unclearDate && (
        <ChoiceRow
          title={t('questions.date', { date: unclearDate })}
          options={DATE_ORDERS.map((value) => ({
            value,
            title: t(`questions.orders.${value}`),
          }))}
          value={choices.dateOrder}
          onChange={(dateOrder) => choose({ dateOrder })}
        />
      )}
      {questions.slice(0, shown).map((question) => {
        const { about, key, name } = question;
        return (
          <ChoiceRow
            key={`${about} ${key}`}
            title={
              name || about === 'clients'
                ? t(`questions.${about}`, { name })
                : t(`questions.unnamed.${about}`)
            }
            subtitle={whereOf(question)}
            hint={about === 'clients' ? undefined : t('questions.notListed')}
            options={optionsFor(question)}
            value={choices[about]?.[key]}
            onChange={(id) =>
              choose({ [about]: { ...choices[about], [key]: id } })
            }
          />
        );
      })}
      {questions.length > shown && (
        <Button
          label={t('common:actions.more')}
          kind="plain"
          compact
          onPress={() => setShown(shown + SHOWN_AT_ONCE)}
        />
      )}
    </Stack>
  );
}
