import { expect, it } from 'vitest';
import { startMailServer } from '../test/smtp';
import { smtpMail } from './smtp-mail';

const MAIL = { to: 'ola@example.com', subject: 'Twój kod', text: 'Zażółć\n' };

it('signs in, and sends as that user', async () => {
  const { port, received, logins } = await startMailServer();
  const url = `smtp://shop%40example.com:p%40ss@127.0.0.1:${port}`;
  await smtpMail(url).send(MAIL);
  expect(logins).toEqual([{ username: 'shop@example.com', password: 'p@ss' }]);
  expect(received).toEqual([{ ...MAIL, from: 'shop@example.com' }]);
});

it('sends as the sender that is set', async () => {
  const { url, received } = await startMailServer();
  await smtpMail(url, 'Salon <hello@example.com>').send(MAIL);
  expect(received[0].from).toBe('"Salon" <hello@example.com>');
});

it('keeps the password from a server without TLS, when TLS is required', async () => {
  const { port, logins } = await startMailServer();
  const mail = smtpMail(`smtp://shop:secret@127.0.0.1:${port}?requireTLS=true`);
  await expect(mail.send(MAIL)).rejects.toThrow();
  expect(logins).toEqual([]);
});
