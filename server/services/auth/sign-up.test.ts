import { describe, expect, it, vi } from 'vitest';
import { mailedCodes } from '../../models';
import { PASSWORD, mailedCode, otherCode, signUp } from '../../test/fixtures';
import { START_OF_TESTS, useStandIn } from '../../test/stand-in';

const standIn = useStandIn();
const email = 'jan@example.com';

const register = (code, overrides = {}, options = {}) =>
  standIn.api.post(
    '/auth/signup',
    {
      email,
      code,
      password: PASSWORD,
      displayName: 'Jan',
      role: 'client',
      consent: true,
      ...overrides,
    },
    options,
  );

describe('signing up', () => {
  it('creates an account with its consent, and signs it in', async () => {
    const code = await mailedCode(standIn.api, ' JAN@Example.com ');
    const { status, body } = await register(code, {
      displayName: '  Jan  Żółć ',
    });
    expect(status).toBe(201);
    expect(body.user).toMatchObject({
      email,
      displayName: 'Jan Żółć',
      role: 'client',
      locale: 'en',
      consentAt: START_OF_TESTS,
    });
    expect((await standIn.api.as(body.token).get('/me')).body).toEqual(
      body.user,
    );
  });

  it("takes the request's language when none is chosen", async () => {
    const code = await mailedCode(standIn.api, email);
    const { body } = await register(
      code,
      {},
      { headers: { 'accept-language': 'pl' } },
    );
    expect(body.user.locale).toBe('pl');
  });

  it.each([
    [{ consent: false }, 'consent'],
    [{ password: 'short' }, 'password'],
    [{ password: 'ż'.repeat(37) }, 'password'],
    [{ displayName: ' ' }, 'displayName'],
    [{ role: 'admin' }, 'role'],
  ])('refuses %j on its field, and keeps the code', async (overrides, name) => {
    const code = await mailedCode(standIn.api, email);
    const { status, body } = await register(code, overrides);
    expect([status, Object.keys(body.error.fields)]).toEqual([400, [name]]);
    expect((await register(code)).status).toBe(201);
  });

  it('refuses a barber whom nobody invited, and keeps the code', async () => {
    const code = await mailedCode(standIn.api, email);
    for (let attempt = 0; attempt < 6; attempt++) {
      const { body } = await register(code, { role: 'staff' });
      expect(body.error.code).toBe('invitation_needed');
    }
    expect((await register(code)).status).toBe(201);
  });

  it('says that an address is taken only to who has its code', async () => {
    await signUp(standIn.api, 'owner', { email });
    const code = await mailedCode(standIn.api, email);
    const known = await register(otherCode(code));
    const unknown = await register(code, { email: 'nobody@example.com' });
    expect([known.status, known.body]).toEqual([400, unknown.body]);
    expect((await register(code)).body.error.code).toBe('email_taken');
  });
});

describe('a mailed code', () => {
  it('works once, also for requests that arrive together', async () => {
    const code = await mailedCode(standIn.api, email);
    const answers = await Promise.all([
      register(code),
      register(code),
      register(code),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([201, 400, 400]);
  });

  it('expires after ten minutes, and is then cleared away', async () => {
    const code = await mailedCode(standIn.api, email);
    await standIn.api.setClock('2027-02-01T09:10:00Z');
    expect((await register(code)).body.error.fields).toEqual({
      code: 'That code is wrong or has expired',
    });
    await standIn.api.runJobs();
    expect(await standIn.context.db.$count(mailedCodes)).toBe(0);
  });

  it.each([
    [4, 201],
    [5, 400],
  ])('after %d wrong guesses, answers %d', async (guesses, status) => {
    const code = await mailedCode(standIn.api, email);
    await Promise.all(
      Array.from({ length: guesses }, () => register(otherCode(code))),
    );
    expect((await register(code)).status).toBe(status);
  });

  it('is stored only as a hash, and replaced by the next', async () => {
    const stored = () => standIn.context.db.select().from(mailedCodes);
    const first = await mailedCode(standIn.api, email);
    expect(JSON.stringify(await stored())).not.toContain(first);
    const second = await mailedCode(standIn.api, email);
    expect(await stored()).toHaveLength(1);
    expect((await register(second)).status).toBe(201);
  });

  it("is mailed in the account's language, or else the request's", async () => {
    const { api } = standIn;
    const polish = await signUp(api, 'client', { locale: 'pl' });
    await api.post('/auth/code', { email: polish.email });
    await api.post(
      '/auth/code',
      { email },
      { headers: { 'accept-language': 'pl-PL' } },
    );
    for (const address of [polish.email, email]) {
      expect((await api.mail(address)).at(-1).text).toMatch(
        /^Twój kod to \d{6}/,
      );
    }
  });

  it('fails alike for every address while the mail server is down', async () => {
    const { api, context } = standIn;
    const known = await signUp(api, 'client');
    const code = await mailedCode(api, email);
    vi.spyOn(context.mail, 'send').mockRejectedValue(new Error('down'));
    const first = await api.post('/auth/code', { email: known.email });
    const second = await api.post('/auth/code', { email });
    expect([first.status, first.body]).toEqual([503, second.body]);
    expect((await register(code)).status).toBe(201);
  });
});
