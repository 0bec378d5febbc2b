import { beforeEach, expect, it } from 'vitest';
import { smtpReply, startMailServer } from '../test/smtp';
import { createLog } from './log';
import { smtpMail } from './smtp-mail';

let logged;
const log = createLog('warn', { write: (line) => (logged += line) });
beforeEach(() => void (logged = ''));

const MAIL = { to: 'ola@example.com', subject: 'Twój kod', text: 'Zażółć\n' };

it('signs in, and sends as that user', async () => {
  const { port, received, logins } = await startMailServer();
  const url = `smtp://shop%40example.com:p%40ss@127.0.0.1:${port}`;
  await smtpMail(url, log).send(MAIL);
  expect(logins).toEqual([{ username: 'shop@example.com', password: 'p@ss' }]);
  expect(received).toMatchObject([{ ...MAIL, from: 'shop@example.com' }]);
});

it('sends as the sender that is set', async () => {
  const { url, received } = await startMailServer();
  await smtpMail(url, log, 'Salon <hello@example.com>').send(MAIL);
  expect(received[0].from).toBe('"Salon" <hello@example.com>');
});

it('keeps the password from a server without TLS, when TLS is required', async () => {
  const { port, logins } = await startMailServer();
  const mail = smtpMail(
    `smtp://shop:secret@127.0.0.1:${port}?requireTLS=true`,
    log,
  );
  await expect(mail.send(MAIL)).rejects.toThrow();
  expect(logins).toEqual([]);
});

it('names SMTP_URL when its password is wrong, and never shows it', async () => {
  const { port, habits } = await startMailServer();
  habits.onLogin = () => smtpReply(535);
  await smtpMail(`smtp://shop:hunter2@127.0.0.1:${port}`, log).check();
  expect(logged).toContain('user or password in SMTP_URL');
  expect(logged).not.toContain('hunter2');
});

it.each([
  ['Cuts@Soho <hello@example.com>', 'hello@example.com'],
  ['Cuts', 'no-reply@localhost'],
])('names MAIL_FROM when it is %s, and still sends', async (sender, from) => {
  const { url, received } = await startMailServer();
  await smtpMail(url, log, sender).send(MAIL);
  expect(logged).toContain('MAIL_FROM');
  expect(received).toMatchObject([{ from }]);
});

it('blames a refused sender on MAIL_FROM, and not on the recipient', async () => {
  const { url, habits } = await startMailServer();
  habits.onSender = () => smtpReply(550);
  await expect(smtpMail(url, log).send(MAIL)).rejects.not.toHaveProperty(
    'isFinal',
  );
  expect(logged).toContain('MAIL_FROM');
});

it.each(["sean.o'neill@example.com", 'a&b@example.com', 'jan@żółw.example'])(
  'reaches %s',
  async (to) => {
    const { url, habits } = await startMailServer();
    const recipients = [];
    habits.onRecipient = (address) => void recipients.push(address);
    await smtpMail(url, log).send({ ...MAIL, to });
    expect(recipients).toEqual([to]);
  },
);
