import { eq } from 'drizzle-orm';
import jwt from 'jsonwebtoken';
import { describe, expect, it } from 'vitest';
import { sessions, users } from '../../models';
import {
  PASSWORD,
  mailedCode,
  otherCode,
  signUp,
  succeeds,
} from '../../test/fixtures';
import { useStandIn } from '../../test/stand-in';

const standIn = useStandIn();

const signIn = (email, password = PASSWORD) =>
  standIn.api.post('/auth/login', { email, password });
const statusWith = async (token) =>
  (await standIn.api.as(token).get('/me')).status;

describe('signing in', () => {
  it('ignores the case of the address and the encoding of accents', async () => {
    const password = 'zażółć gęślą';
    const { email, user } = await signUp(standIn.api, 'client', { password });
    const { body } = await signIn(
      ` ${email.toUpperCase()}`,
      password.normalize('NFD'),
    );
    expect(body.user).toEqual(user);
    expect(await statusWith(body.token)).toBe(200);
  });

  it('answers a wrong password and an unknown address alike', async () => {
    const { email } = await signUp(standIn.api, 'client');
    const wrong = await signIn(email, 'not the password');
    const unknown = await signIn('nobody@example.com');
    expect([wrong.status, unknown.status]).toEqual([401, 401]);
    expect(wrong.body).toEqual(unknown.body);
    expect(wrong.body.error.fields).toEqual({
      password: 'The e-mail address or password is wrong',
    });
  });

  it('checks the last byte of the longest password, and stores only a hash', async () => {
    const password = 'x'.repeat(72);
    const { email } = await signUp(standIn.api, 'client', { password });
    expect((await signIn(email, `${'x'.repeat(71)}y`)).status).toBe(401);
    expect((await signIn(email, `${password}y`)).status).toBe(400);
    const [user] = await standIn.context.db.select().from(users);
    expect(user.passwordHash).toMatch(/^\$2b\$10\$/);
  });

  it('has no demo without the sample salon', async () => {
    const { api } = standIn;
    await signUp(api, 'owner');
    expect((await api.get('/features')).body.demo).toBe(false);
    expect((await api.post('/auth/demo', { role: 'owner' })).status).toBe(404);
  });
});

describe('a token', () => {
  it("outlives jumps of the server's clock", async () => {
    const { token } = await signUp(standIn.api, 'client');
    for (const now of ['2031-01-01T00:00:00Z', '2020-01-01T00:00:00Z']) {
      await standIn.api.setClock(now);
      await standIn.api.runJobs();
      expect(await statusWith(token)).toBe(200);
    }
  });

  it('is refused when it is expired or not signed as the server signs', async () => {
    const { token } = await signUp(standIn.api, 'client');
    const { signingKey } = standIn.context;
    const claims = { jti: jwt.decode(token).jti };
    expect(await statusWith(jwt.sign(claims, signingKey))).toBe(200);
    for (const bad of [
      jwt.sign(claims, signingKey, { expiresIn: -1 }),
      jwt.sign(claims, signingKey, { algorithm: 'HS512' }),
      jwt.sign(claims, 'another key'),
      jwt.sign(claims, '', { algorithm: 'none' }),
      'nonsense',
    ]) {
      expect(await statusWith(bad)).toBe(401);
    }
  });

  it('ends with its session row, which is cleared away after a year', async () => {
    const { token, user } = await signUp(standIn.api, 'client');
    await standIn.context.db
      .update(sessions)
      .set({ createdAt: '2020-01-01T00:00:00Z' })
      .where(eq(sessions.userId, user.id));
    await standIn.api.runJobs();
    expect(await statusWith(token)).toBe(401);
  });

  it("ends on signing out, with that device's pushes and no other's", async () => {
    const phone = await signUp(standIn.api, 'client');
    const tablet = standIn.api.as((await succeeds(signIn(phone.email))).token);
    await succeeds(phone.api.post('/me/push-tokens', { token: 'phone' }));
    await succeeds(tablet.post('/me/push-tokens', { token: 'tablet' }));
    expect((await phone.api.post('/auth/logout')).status).toBe(204);
    expect(await statusWith(phone.token)).toBe(401);
    expect((await tablet.get('/me')).body.pushTokens).toEqual(['tablet']);
  });
});

describe('resetting a password', () => {
  const password = 'a brand new one';
  const reset = (email, code) =>
    standIn.api.post('/auth/reset', { email, code, password });

  it('ends the old password, every older token and the code', async () => {
    const { api, email, token } = await signUp(standIn.api, 'client');
    await succeeds(api.post('/me/push-tokens', { token: 'lost phone' }));
    const code = await mailedCode(api, email);
    const session = await succeeds(reset(email, code));
    expect(session.user.pushTokens).toEqual([]);
    expect(await statusWith(session.token)).toBe(200);
    expect(await statusWith(token)).toBe(401);
    expect((await signIn(email)).status).toBe(401);
    expect((await signIn(email, password)).status).toBe(200);
    expect((await reset(email, code)).status).toBe(400);
  });

  it("refuses a wrong code and another address's code alike, known or not", async () => {
    const { email } = await signUp(standIn.api, 'client');
    const code = await mailedCode(standIn.api, 'nobody@example.com');
    const known = await reset(email, code);
    const unknown = await reset('nobody@example.com', otherCode(code));
    expect([known.status, known.body]).toEqual([400, unknown.body]);
    expect((await signIn(email)).status).toBe(200);
  });

  it('sends who has the code but no account to sign up', async () => {
    const code = await mailedCode(standIn.api, 'nobody@example.com');
    expect((await reset('nobody@example.com', code)).body.error.fields).toEqual(
      {
        email: 'This address has no account yet. Sign up instead',
      },
    );
  });
});
