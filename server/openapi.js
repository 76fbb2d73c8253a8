// The OpenAPI document, made from the same schemas that check each request, and from each route's `response`.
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

const file = z.string().meta({ format: 'binary' });

function requestBodyOf({ body, upload }) {
  if (upload) return { content: { 'multipart/form-data': { schema: z.object({ [upload]: file }) } } };
  return body && { content: json(body) };
}

export const successStatusOf = ({ status, response, sends }) => status ?? (response || sends ? 200 : 204);

const successOf = ({ response, sends }) => ({
  description: 'Done',
  content: sends ? { [sends]: { schema: file } } : response && json(z.object(response)),
});

const operationOf = ({ method, path, access, params, query, headers, ...route }) => ({
  method,
  path: path.replace(/:(\w+)/g, '{$1}'),
  summary: route.summary,
  tags: [path.split('/')[1]],
  ...WHO[access],
  request: { params, query, headers, body: requestBodyOf(route) },
  responses: {
    [successStatusOf(route)]: successOf(route),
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
