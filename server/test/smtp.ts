import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { onTestFinished } from 'vitest';
import { PASSWORD, succeeds } from './fixtures';

/** A real mail server on loopback, for the length of a test. */
export async function startMailServer(port = 0) {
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
      done(null, { user: username });
    },
    async onData(stream, _session, done) {
      const { from, to, subject, text } = await simpleParser(stream);
      received.push({ from: from.text, to: to.text, subject, text });
      done();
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
    stop,
  };
}

/** Signs up as `role@example.com` on a live server, which has no `/_test/mail`. */
export async function signUpByMail(
  api,
  mailServer,
  role,
  displayName = 'Olga',
) {
  const email = `${role}@example.com`;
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
