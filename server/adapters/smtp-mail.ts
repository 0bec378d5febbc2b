import { unescape } from 'node:querystring';
import { domainToASCII } from 'node:url';
import { createTransport } from 'nodemailer';
import parseAddresses from 'nodemailer/lib/addressparser';
import type { Logger } from 'pino';
import { z } from 'zod';
import { MailRefused, type MailTransport } from './mail';

const CONNECTION_TIMEOUT_MS = 30_000;
/** As RFC 5321 asks. A server that is slow to acknowledge has the mail, and a retry would repeat it. */
const REPLY_TIMEOUT_MS = 600_000;
/** Short, since a check under way keeps the process from ending. */
const CHECK_TIMEOUT_MS = 10_000;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Most mail servers accept only the address that signed in as the sender. */
function defaultSender({ username, hostname }: URL): string {
  const user = unescape(username);
  if (user.includes('@')) return user;
  return `no-reply@${LOOPBACK_HOSTS.includes(hostname) ? 'localhost' : hostname}`;
}

function senderOf(server: URL, log: Logger, setting = defaultSender(server)) {
  const [first, second] = parseAddresses(setting, { flatten: true });
  if (first?.address.includes('@') && !second) return first;
  log.error(
    'MAIL_FROM must be one address, with any name in quotes: "Salon" <hello@example.com>. Mail goes without the name until then.',
  );
  const address = /[^\s<>]+@[^\s<>]+(?=>)/.exec(setting)?.[0];
  return { name: '', address: address ?? defaultSender(server) };
}

/** Without the server's own words, which can quote an address. */
const smtpFailure = z
  .object({ code: z.string(), command: z.string(), responseCode: z.int() })
  .partial()
  .catch({});

function adviceOn({ code, command }: z.infer<typeof smtpFailure>) {
  if (code === 'EAUTH')
    return 'The mail server refused the user or password in SMTP_URL';
  if (command === 'MAIL FROM')
    return 'The mail server refused the sender. Check MAIL_FROM, and the user in SMTP_URL';
  return 'The connection to the mail server failed. Check SMTP_URL';
}

export function smtpMail(url: string, log: Logger, sender?: string) {
  const server = new URL(url);
  const from = senderOf(server, log, sender);
  const domain = domainToASCII(from.address.replace(/.*@/, ''));
  const connect = (socketTimeout: number) =>
    createTransport({
      url,
      // A password never crosses the network in the clear.
      requireTLS:
        !!server.password && !LOOPBACK_HOSTS.includes(server.hostname),
      connectionTimeout: CONNECTION_TIMEOUT_MS,
      socketTimeout,
    });
  const transport = connect(REPLY_TIMEOUT_MS);

  function explain(error: unknown) {
    const failure = smtpFailure.parse(error);
    const { command, responseCode } = failure;
    if (responseCode && (command === 'RCPT TO' || command === 'DATA'))
      return new MailRefused(responseCode >= 500);
    log.error(failure, adviceOn(failure));
    return error;
  }

  const send: MailTransport['send'] = async (mail, signal) => {
    const { to, subject, text, id, calendar, stopUrl } = mail;
    const sending = transport.sendMail({
      from,
      to: { name: '', address: to },
      subject,
      text,
      messageId: id && `<${id}@${domain}>`,
      icalEvent: calendar && { ...calendar, filename: 'appointment.ics' },
      headers: {
        'Auto-Submitted': 'auto-generated',
        ...(stopUrl && {
          'List-Unsubscribe-Post': 'List-Unsubscribe=One-Click',
        }),
      },
      list: stopUrl ? { unsubscribe: stopUrl } : undefined,
      signal,
    });
    await sending.catch((error: unknown) => {
      throw signal?.aborted ? error : explain(error);
    });
  };

  return {
    sender: from.address,
    send,
    /** Connects and signs in, and logs which setting is at fault if it cannot. */
    check: () => connect(CHECK_TIMEOUT_MS).verify().catch(explain),
  };
}
