import { unescape } from 'node:querystring';
import { createTransport } from 'nodemailer';
import type { MailTransport } from './mail';

/** Short, so that a dead mail server cannot hold a request for minutes. */
const TIMEOUT_MS = 10_000;

const LOOPBACK_HOSTS = ['localhost', '127.0.0.1', '[::1]'];

/** Most mail servers accept only the address that signed in as the sender. */
function defaultSender({ username, hostname }: URL): string {
  const user = unescape(username);
  if (user.includes('@')) return user;
  return `no-reply@${LOOPBACK_HOSTS.includes(hostname) ? 'localhost' : hostname}`;
}

export function smtpMail(url: string, sender?: string): MailTransport {
  const server = new URL(url);
  const from = sender ?? defaultSender(server);
  const transport = createTransport({
    url,
    // A password never crosses the network in the clear.
    requireTLS: !!server.password && !LOOPBACK_HOSTS.includes(server.hostname),
    dnsTimeout: TIMEOUT_MS,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async send({ to, subject, text }) {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
