import { createTransport } from 'nodemailer';
import type { MailTransport } from './mail';

/** Short, so that a dead mail server cannot hold a request for minutes. */
const TIMEOUT_MS = 10_000;

export function smtpMail(url: string, from: string): MailTransport {
  const transport = createTransport({
    url,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: 3 * TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
