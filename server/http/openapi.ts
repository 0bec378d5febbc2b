import {
  OpenAPIRegistry,
  OpenApiGeneratorV31,
  type RouteConfig,
} from '@asteasolutions/zod-to-openapi';
import {
  PERMISSIONS,
  endpoints,
  errorBody,
  field,
  seenVersion,
  seenVersionInQuery,
  takesKey,
  type Endpoint,
} from '@barbershop/core';
import { Router } from 'express';
import { z } from 'zod';
import { version } from '../../package.json';
import type { Context } from '../context';
import { answer } from './answer';
import { RawJson } from './route';
import { VERBS, successStatus } from './router';

const PARAMETER = /:(\w+)/g;

function whoMayCall(access: Endpoint['access']) {
  if (access === 'public') return 'Needs no token.';
  if (access === 'user') return 'For any signed-in user.';
  return `For these roles in the salon: ${PERMISSIONS[access].join(', ')}.`;
}

const json = (schema: z.ZodType) => ({ 'application/json': { schema } });

const error = errorBody.meta({ id: 'Error' });
const keyHeader = z.object({ 'Idempotency-Key': z.string().optional() });

function withVersion({ edits, query, body }: Endpoint) {
  if (!edits) return { query, body };
  return body
    ? { query, body: body.and(seenVersion) }
    : { query: seenVersionInQuery };
}

function describe(operationId: string, endpoint: Endpoint): RouteConfig {
  const { path, summary, access, response } = endpoint;
  const { query, body } = withVersion(endpoint);
  const ids = [...path.matchAll(PARAMETER)].map(([, name]) => [name, field.id]);
  return {
    operationId,
    method: VERBS[endpoint.method],
    path: path.replace(PARAMETER, '{$1}'),
    summary,
    description: whoMayCall(access),
    security: access === 'public' ? [] : [{ token: [] }],
    request: {
      params: z.object(Object.fromEntries(ids)),
      query,
      headers: takesKey(endpoint) ? keyHeader : undefined,
      body: body && { required: true, content: json(body) },
    },
    responses: {
      [successStatus(endpoint)]: {
        description: 'Done',
        content: response && json(response),
      },
      default: { description: 'Refused or failed', content: json(error) },
    },
  };
}

function openApiDocument() {
  const registry = new OpenAPIRegistry();
  registry.registerComponent('securitySchemes', 'token', {
    type: 'http',
    scheme: 'bearer',
  });
  for (const [name, endpoint] of Object.entries<Endpoint>(endpoints))
    registry.registerPath(describe(name, endpoint));
  return new OpenApiGeneratorV31(registry.definitions).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Barbershop API', version },
    servers: [{ url: '/api' }],
  });
}

export function openApiRouter({ clock }: Context): Router {
  let document: RawJson | undefined;
  return Router().get('/openapi.json', (_request, response) => {
    document ??= new RawJson(Buffer.from(JSON.stringify(openApiDocument())));
    answer(response, clock, 200, document);
  });
}
