import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { smtpMail } from '../adapters/smtp-mail';
import { PASSWORD, succeeds } from './fixtures';

export const smtpReply = (responseCode) =>
  Object.assign(new Error('Refused'), { responseCode });

/**
 * A real mail server on loopback, for the length of a test. A habit can wait, and
 * can give a reply to refuse with; `afterData` can also give 'drop'.
 */
export async function startMailServer(port = 0) {
  const habits = {};
  const received = [];
  const logins = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, _session, done) {
      logins.push({ username, password });
      done(habits.onLogin?.(), { user: username });
    },
    onMailFrom: (_address, _session, done) => done(habits.onSender?.()),
    onRcptTo: async ({ address }, _session, done) =>
      done(await habits.onRecipient?.(address)),
    async onData(stream, session, done) {
      const parsed = await simpleParser(stream);
      const mail = { ...parsed, from: parsed.from.text, to: parsed.to.text };
      received.push(mail);
      const reply = await habits.afterData?.(mail);
      if (reply !== 'drop') return done(reply);
      [...smtp.connections].find(({ id }) => id === session.id).close();
    },
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  const address = smtp.server.address();
  let closing;
  const stop = () => (closing ??= new Promise((done) => smtp.close(done)));
  onTestFinished(stop);
  return {
    url: `smtp://127.0.0.1:${address.port}`,
    port: address.port,
    received,
    logins,
    habits,
    stop,
  };
}

/** Signs up on a live server, which has no `/_test/mail`. */
export async function signUpByMail(
  api,
  mailServer,
  role,
  displayName = 'Olga',
  email = `${role}@example.com`,
) {
  await succeeds(api.post('/auth/code', { email }));
  const [code] = mailServer.received.at(-1).text.match(/\b\d{6}\b/);
  return succeeds(
    api.post('/auth/signup', {
      email,
      code,
      password: PASSWORD,
      displayName,
      role,
      consent: true,
    }),
  );
}

/** Has a stand-in send through a real mail server from now on. */
export async function mailThroughSmtp({ api, context }) {
  await api.runJobs();
  const server = await startMailServer();
  context.mail = smtpMail(server.url, context.log, 'salon@example.com');
  return server;
}

/** A promise for a habit to wait on, and the function that ends the wait. */
export function gate() {
  let open;
  const opened = new Promise((resolve) => (open = () => resolve()));
  return { opened, open };
}
