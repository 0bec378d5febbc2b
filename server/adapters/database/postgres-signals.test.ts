import { expect, it, onTestFinished, vi } from 'vitest';
import { queryPostgres } from '../../test/postgres';
import { describeWithPostgres } from '../../test/processes';
import { recordedLog, scratchDatabaseUrl } from '../../test/scratch';
import { PostgresSignals } from './postgres-signals';

async function twoProcesses() {
  const url = await scratchDatabaseUrl();
  const { log, lines } = recordedLog();
  const [sender, hearer] = ['sender', 'hearer'].map(
    (name) =>
      new PostgresSignals(
        { connectionString: url, application_name: name },
        log,
      ),
  );
  for (const signals of [sender, hearer]) {
    await signals.connect();
    onTestFinished(() => signals.close());
  }
  async function cutOff(name) {
    await queryPostgres(
      url,
      `select pg_terminate_backend(pid) from pg_stat_activity
       where application_name = '${name}' and datname = current_database()`,
    );
    await expect.poll(() => lines.length).toBe(1);
  }
  return { sender, hearer, cutOff };
}

describeWithPostgres('signals between processes', () => {
  it('wakes the listeners of that topic, once in each process', async () => {
    const { sender, hearer } = await twoProcesses();
    const [near, far, other] = [vi.fn(), vi.fn(), vi.fn()];
    sender.subscribe('salon:1', near);
    hearer.subscribe('salon:1', far);
    hearer.subscribe('salon:2', other);
    sender.publish('salon:1');
    await expect.poll(() => far).toHaveBeenCalledOnce();
    expect(near).toHaveBeenCalledOnce();
    expect(other).not.toHaveBeenCalled();
  });

  it.each(['sender', 'hearer'])(
    'catches up on what was missed while the %s was cut off',
    async (name) => {
      const { sender, hearer, cutOff } = await twoProcesses();
      const listener = vi.fn();
      hearer.subscribe('salon:1', listener);
      await cutOff(name);
      sender.publish('salon:1');
      await expect.poll(() => listener).toHaveBeenCalled();
    },
  );
});
