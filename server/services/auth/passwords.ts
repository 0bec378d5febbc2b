import { Tinypool } from 'tinypool';

const COST = 10;

/** Well formed, so it takes as long to check as a real one; nothing matches it. */
const DECOY_HASH = `$2b$${COST}$${'.'.repeat(53)}`;

// bcryptjs on the main thread would stall every other request.
const pool = new Tinypool({
  filename: new URL('./password-worker.js', import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 60_000,
});

export const hashPassword = (password: string): Promise<string> =>
  pool.run({ password, cost: COST }, { name: 'hash' });

/** Takes the same time whether or not there is a hash to check against. */
export const passwordMatches = (
  password: string,
  passwordHash: string | null | undefined,
): Promise<boolean> =>
  pool.run(
    { password, passwordHash: passwordHash ?? DECOY_HASH },
    { name: 'compare' },
  );
