import { endpoints, errorBody } from '@barbershop/core';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { ACCESS } from '../test/access-table';
import { inputMaker } from '../test/arbitrary-input';
import { brokenInvariants } from '../test/invariants';
import { useStandIn } from '../test/stand-in';
import { pathOf, useTwoSalons } from '../test/two-salons';

const RUNS = Number(process.env.PROPERTY_RUNS ?? 60);

const standIn = useStandIn();
const world = useTwoSalons(standIn);

function requestsFor(endpoint, rule) {
  const { itemId, query, body } = rule.request(world.ids, world);
  const inputOf = inputMaker(Object.values(world.ids));
  return fc.record({
    caller: fc.constantFrom(...rule.callers),
    path: fc.constant(pathOf(endpoint, world.ids.salon, itemId)),
    query: inputOf(endpoint.query, query),
    body: inputOf(endpoint.body, body),
  });
}

async function expectAnswered(endpoint, { caller, path, query = {}, body }) {
  const texts = Object.entries(query).map(([name, value]) => [
    name,
    typeof value === 'string' ? value : JSON.stringify(value),
  ]);
  const signal = endpoint.longPoll && AbortSignal.timeout(100);
  const answer = await standIn.api
    .as(world.tokens[caller])
    .send(endpoint.method, `${path}?${new URLSearchParams(texts)}`, body, {
      signal,
    })
    .catch((error) => void expect(error.name).toBe('TimeoutError'));
  if (!answer) return;
  expect(answer.status).toBeLessThan(500);
  const schema = answer.status < 300 ? endpoint.response : errorBody;
  schema?.parse(answer.body);
}

/** These set visit counts by hand, or raise a booking's version with no line in its history. */
const MEANT_TO_BREAK = {
  sellAtDesk: 'usedWithoutBooking',
  correctMembership: 'usedWithoutBooking',
  updateSalon: 'gapsInHistory',
};

const takingInput = Object.keys(endpoints).filter(
  (name) => endpoints[name].query || endpoints[name].body,
);

it.each(takingInput)('%s answers any input without failing', async (name) => {
  const endpoint = endpoints[name];
  const rules = [ACCESS[name]].flat();
  await fc.assert(
    fc.asyncProperty(
      fc.oneof(...rules.map((rule) => requestsFor(endpoint, rule))),
      (request) => expectAnswered(endpoint, request),
    ),
    { numRuns: RUNS, endOnFailure: true },
  );
  const broken = await brokenInvariants(standIn.context.db);
  expect(broken.filter((rule) => rule !== MEANT_TO_BREAK[name])).toEqual([]);
});
