import { endpoints } from '@barbershop/core';
import { expect, it } from 'vitest';
import { useStandIn } from '../test/stand-in';

const standIn = useStandIn();

it('describes every endpoint, with its input and its answers', async () => {
  const { body: document } = await standIn.api.get('/openapi.json');
  const operations = Object.values(document.paths).flatMap(Object.values);
  expect(operations.map(({ operationId }) => operationId).sort()).toEqual(
    Object.keys(endpoints).sort(),
  );

  const { post } = document.paths['/appointments'];
  expect(post.security).toEqual([{ token: [] }]);
  expect(post.parameters).toMatchObject([{ name: 'Idempotency-Key' }]);
  expect(post.requestBody.content['application/json'].schema.required).toEqual([
    'salonId',
    'serviceId',
    'staffId',
    'startAt',
  ]);
  expect(Object.keys(post.responses)).toEqual(['201', 'default']);

  const { parameters } = document.paths['/salons/{salonId}/calendar'].get;
  expect(parameters.map(({ name }) => name)).toEqual(['salonId', 'from', 'to']);
});
