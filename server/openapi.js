// The OpenAPI document, made from the same schemas that check each request.
import { OpenApiGeneratorV31 } from '@asteasolutions/zod-to-openapi';
import { z } from 'zod';
import { ROUTES } from './api.js';
import { PACKAGE } from './package.js';

const json = (schema) => ({ 'application/json': { schema } });
const failure = z
  .object({ error: z.looseObject({ code: z.string(), message: z.string() }) })
  .meta({ id: 'Failure' });
const WHO = {
  anyone: { security: [] },
  optional: { security: [{}, { session: [] }] },
  user: { security: [{ session: [] }] },
  concierge: { security: [{ session: [] }], description: 'Needs the concierge role.' },
  editor: { security: [{ session: [] }], description: 'Needs the editor role.' },
};

const operationOf = ({ method, path, summary, access, params, query, headers, body }) => ({
  method,
  path: path.replace(/:(\w+)/g, '{$1}'),
  summary,
  tags: [path.split('/')[1]],
  ...WHO[access],
  request: { params, query, headers, body: body && { content: json(body) } },
  responses: {
    '2XX': { description: 'Done' },
    default: { description: 'Refused or failed', content: json(failure) },
  },
});

export const openApiDocument = () =>
  new OpenApiGeneratorV31([
    {
      type: 'component',
      componentType: 'securitySchemes',
      name: 'session',
      component: { type: 'http', scheme: 'bearer' },
    },
    ...ROUTES.map((route) => ({ type: 'route', route: operationOf(route) })),
  ]).generateDocument({
    openapi: '3.1.0',
    info: { title: 'Wine Tasting Booking', version: PACKAGE.version, description: PACKAGE.description },
    servers: [{ url: '/api' }],
  });
