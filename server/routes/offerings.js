import { z } from 'zod';
import { PROVIDER_TYPES } from '#core/catalog/vocabulary.js';
import { memoize } from '#core/collections.js';
import { queryFlag } from '#core/schemas/common.js';
import { offering } from '../responses/catalog.js';
import { text } from '../responses/common.js';
import { cachedJson } from '../lib/json.js';

const responsesOf = memoize(() => new Map());

function responseFor(catalog, { providerType, exclusive }) {
  const responses = responsesOf(catalog);
  const key = `${providerType} ${exclusive}`;
  if (!responses.has(key)) {
    const offerings = catalog.offerings
      .filter((offering) => offering.providerType === (providerType ?? offering.providerType))
      .filter((offering) => offering.exclusive === (exclusive ?? offering.exclusive))
      .map((offering) => ({ ...offering, providerName: catalog.providerById.get(offering.providerId).name }));
    responses.set(key, cachedJson({ offerings }));
  }
  return responses.get(key);
}

export default [
  {
    method: 'get',
    path: '/offerings',
    summary: 'What can be booked: everything, one type of provider, or only the exclusives',
    access: 'anyone',
    query: z.object({ providerType: z.enum(PROVIDER_TYPES).optional(), exclusive: queryFlag.optional() }),
    response: { offerings: offering.extend({ providerName: text }).array() },
    handle: ({ catalog }, { query, req, res }) => responseFor(catalog.current, query)(req, res),
  },
];
