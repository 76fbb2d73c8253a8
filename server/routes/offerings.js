import { z } from 'zod';
import { PROVIDER_TYPES } from '#core/catalog/vocabulary.js';
import { oncePer } from '#core/collections.js';
import { queryFlag } from '#core/schemas/common.js';
import { offering } from '../answers/catalog.js';
import { text } from '../answers/common.js';
import { cachedJson } from '../lib/json.js';

const answersOf = oncePer(() => new Map());

function answerFor(catalog, { providerType, exclusive }) {
  const answers = answersOf(catalog);
  const key = `${providerType} ${exclusive}`;
  if (!answers.has(key)) {
    const offerings = catalog.offerings
      .filter((offering) => offering.providerType === (providerType ?? offering.providerType))
      .filter((offering) => offering.exclusive === (exclusive ?? offering.exclusive))
      .map((offering) => ({ ...offering, providerName: catalog.providerById.get(offering.providerId).name }));
    answers.set(key, cachedJson({ offerings }));
  }
  return answers.get(key);
}

export default [
  {
    method: 'get',
    path: '/offerings',
    summary: 'What can be booked: everything, one type of provider, or only the exclusives',
    access: 'anyone',
    query: z.object({ providerType: z.enum(PROVIDER_TYPES).optional(), exclusive: queryFlag.optional() }),
    answer: { offerings: offering.extend({ providerName: text }).array() },
    handle: ({ catalog }, { query, req, res }) => answerFor(catalog.current, query)(req, res),
  },
];
