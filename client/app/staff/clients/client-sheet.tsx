import { clientInput, field, type ClientProfile } from '@barbershop/core';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { z } from 'zod';
import { FormSheet } from '@/components/form-sheet';
import { inputKinds } from '@/components/input-kinds';
import { FormField } from '@/components/text-field';
import { useSalon } from '@/hooks/use-account';
import { useApiForm } from '@/hooks/use-api-form';
import { shownPhone } from '@/i18n/shown-phone';
import { clientsApi } from '@/store/api/clients';
import { useStaffNavigation } from '../routes';
import { DuplicateHint } from './duplicate-hint';

/** A merge can leave more notes than may be typed, which must not stop other edits. */
const clientForm = (storedNotes = '') =>
  clientInput.extend({ notes: field.notes.or(z.literal(storedNotes)) });

interface Props {
  /** Without an id, it is what is known so far of a new client. */
  client: Partial<ClientProfile>;
  onClose: () => void;
}

export function ClientSheet({ client, onClose }: Props) {
  const { t } = useTranslation(['clients', 'common']);
  const navigation = useStaffNavigation();
  const salonId = useSalon().id;
  const form = useApiForm(
    clientForm(client.notes),
    {
      name: client.name ?? '',
      phone: shownPhone(client.phone) ?? '',
      email: client.email ?? '',
      notes: client.notes ?? '',
    },
    {
      record: client.id ? (client as ClientProfile) : undefined,
      describe: { phone: shownPhone },
    },
  );
  const { control, formState } = form;
  const { dirtyFields } = formState;
  const [phone, email] = useWatch({ control, name: ['phone', 'email'] });

  const openCard = (clientId: string) => {
    onClose();
    navigation.push('ClientCard', { clientId });
  };

  const { createClient, updateClient } = clientsApi.endpoints;
  const onSubmit = form.submit(
    (body, { send, edit }) =>
      client.id
        ? edit(updateClient, { salonId, itemId: client.id, body })
        : send(createClient, { salonId, body }),
    {
      done({ mayAlreadyExist: [twin] }) {
        const hasNewContact =
          !client.id || dirtyFields.phone || dirtyFields.email;
        if (!twin || !hasNewContact) return t('common:saved');
        return {
          text: t('duplicate.saved', { name: twin.name }),
          actions: [
            { label: t('duplicate.show'), onPress: () => openCard(twin.id) },
          ],
        };
      },
      onDone: (saved) => (client.id ? onClose() : openCard(saved.id)),
    },
  );

  return (
    <FormSheet
      title={t(client.id ? 'form.edit' : 'form.new')}
      {...{ form, onSubmit, onClose }}
    >
      <FormField
        {...inputKinds.name}
        {...form.field('name', 'phone')}
        label={t('form.name')}
        autoComplete="off"
        autoFocus={!client.id}
      />
      <FormField
        {...inputKinds.phone}
        {...form.field('phone', 'email')}
        label={t('form.phone')}
        autoComplete="off"
      />
      <FormField
        {...inputKinds.email}
        {...form.field('email', onSubmit)}
        label={t('form.email')}
        autoComplete="off"
      />
      {!client.id && (
        <DuplicateHint
          phone={phone ?? ''}
          email={email ?? ''}
          onOpen={openCard}
        />
      )}
      <FormField
        {...form.field('notes')}
        label={t('form.notes')}
        hint={t('form.notesHint')}
        multiline
      />
    </FormSheet>
  );
}
