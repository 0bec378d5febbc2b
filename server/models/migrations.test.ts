import { readFileSync, readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, it } from 'vitest';
import * as models from '.';

// Its ES module build calls `require`, which only CommonJS has.
const { generateDrizzleJson, generateMigration } = createRequire(
  import.meta.url,
)('drizzle-kit/api');

it('has a migration for every change to the models', async () => {
  const folder = new URL('./migrations/meta/', import.meta.url);
  const latest = readdirSync(folder)
    .filter((name) => name.endsWith('_snapshot.json'))
    .sort()
    .at(-1);
  const migrated = JSON.parse(readFileSync(new URL(latest, folder), 'utf8'));
  const wanted = generateDrizzleJson(
    models,
    migrated.id,
    undefined,
    'snake_case',
  );
  expect(await generateMigration(migrated, wanted)).toEqual([]);
});
