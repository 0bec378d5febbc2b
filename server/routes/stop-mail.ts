import { field } from '@barbershop/core';
import { Router, type Request, type Response } from 'express';
import type { Context } from '../context';
import { sendPage } from '../plain-page';
import {
  STOP_MAIL_PATH,
  isSubscribed,
  readStopToken,
  stopMail,
} from '../services/notifications/stop-mail';

const en = {
  subscribed: {
    title: 'Stop e-mails from this salon?',
    text: 'You will get no more confirmations, changes or reminders. Your appointments stay as they are.',
    button: 'Stop the e-mails',
  },
  stopped: {
    title: 'The e-mails are stopped',
    text: 'Your appointments stay as they are. To get the e-mails again, ask the salon.',
  },
  unknown: {
    title: 'This link is not valid',
    text: 'Open the whole link from the e-mail, or ask the salon to stop the e-mails.',
  },
};

const pl: typeof en = {
  subscribed: {
    title: 'Wyłączyć e-maile z tego salonu?',
    text: 'Nie dostaniesz już potwierdzeń, informacji o zmianach ani przypomnień. Twoje wizyty pozostają bez zmian.',
    button: 'Wyłącz e-maile',
  },
  stopped: {
    title: 'E-maile są wyłączone',
    text: 'Twoje wizyty pozostają bez zmian. Aby znów dostawać e-maile, poproś o to salon.',
  },
  unknown: {
    title: 'Ten link jest nieprawidłowy',
    text: 'Otwórz cały link z wiadomości lub poproś salon o wyłączenie e-maili.',
  },
};

/** Mail scanners open links, so only a POST changes anything. */
export function stopMailPage(context: Context): Router {
  async function serve(request: Request, response: Response) {
    const locale = field.locale.catch('en').parse(request.query.lang);
    const { subscribed, stopped, unknown } = { en, pl }[locale];
    const subscription = readStopToken(context, String(request.params.token));
    if (!subscription)
      return sendPage(response.status(404), { locale, ...unknown });
    if (request.method === 'POST') await stopMail(context, subscription);
    const isOn = await isSubscribed(context, subscription);
    sendPage(response, { locale, ...(isOn ? subscribed : stopped) });
  }
  const path = `${STOP_MAIL_PATH}/:token`;
  return Router().get(path, serve).post(path, serve);
}
