import { fullAddress, type Locale, type Salon } from '@barbershop/core';
import { formatPhone } from '@barbershop/core/phone';
import { compact, uniq } from 'es-toolkit/array';
import { paragraphs, type Mail } from '../../../adapters/mail';
import type { Context } from '../../../context';
import type { NotificationRow } from '../../../models';
import { STOP_MAIL_PATH, stopToken } from '../stop-mail';
import { calendarEvent } from './calendar-event';
import { WORDS, toNotification } from '.';

export interface Reader {
  email: string;
  locale: Locale;
  hasAccount: boolean;
}

type Letterhead = Pick<
  Salon,
  'id' | 'name' | 'city' | 'address' | 'phone' | 'inviteCode' | 'closedAt'
>;

function footerForAccount({ publicUrl }: Context, { locale }: Reader) {
  const { openApp, stopInApp } = WORDS[locale];
  const lines = [publicUrl && `${openApp}: ${publicUrl}/`, stopInApp];
  return { lines, stopUrl: undefined };
}

function footerForGuest(context: Context, reader: Reader, salon: Letterhead) {
  const { publicUrl } = context;
  const words = WORDS[reader.locale];
  if (!publicUrl) return { lines: [words.stopByAsking], stopUrl: undefined };
  const token = stopToken(context, { salonId: salon.id, email: reader.email });
  const stopUrl = `${publicUrl}${STOP_MAIL_PATH}/${token}?lang=${reader.locale}`;
  const join = `${words.getApp}: ${publicUrl}/join/${salon.inviteCode}`;
  const stop = `${words.stopByLink}: ${stopUrl}`;
  return { lines: salon.closedAt ? [stop] : [join, stop], stopUrl };
}

export function noticeMail(
  context: Context,
  reader: Reader,
  salon: Letterhead,
  row: NotificationRow,
): Mail {
  const { email: to, locale } = reader;
  const { title, body } = toNotification(row, locale);
  const location = fullAddress(salon);
  const phone =
    salon.phone && `${WORDS[locale].phone}: ${formatPhone(salon.phone)}`;
  const signature = compact([salon.name, location, phone]).join('\n');
  const { lines, stopUrl } = reader.hasAccount
    ? footerForAccount(context, reader)
    : footerForGuest(context, reader, salon);
  return {
    to,
    subject: `${row.facts.salon}: ${title}`,
    text: paragraphs(title, body, signature, ...lines),
    stopUrl,
    calendar: calendarEvent(row, {
      from: context.mail.sender,
      to,
      locale,
      location,
      description: signature,
    }),
  };
}

/** Several notices to one staff member. */
export function digestMail(
  context: Context,
  reader: Reader,
  rows: NotificationRow[],
): Mail {
  const salons = uniq(rows.map(({ facts }) => facts.salon));
  const entries = rows.map((row) => {
    const { title, body } = toNotification(row, reader.locale);
    const heading = salons.length > 1 ? `${row.facts.salon}: ${title}` : title;
    return `${heading}\n${body}`;
  });
  return {
    to: reader.email,
    subject: `${salons.join(', ')}: ${WORDS[reader.locale].digest(rows.length)}`,
    text: paragraphs(...entries, ...footerForAccount(context, reader).lines),
  };
}
