import { z } from 'zod';
import { REASONS } from '#core/dayPlan/relax.js';
import { dayWishes } from '#core/schemas/dayPlan.js';
import { text } from '../responses/common.js';
import { dayPlan, stop } from '../responses/dayPlan.js';
import { planDaysFor } from '../lib/dayPlans.js';

export default [
  {
    method: 'post',
    path: '/day-plans',
    summary: 'Up to three days of tastings that suit the party, have room and can be driven; holds no seats',
    access: 'optional',
    body: dayWishes,
    response: {
      plans: dayPlan.array(),
      alternatives: z
        .object({ stop, plan: dayPlan })
        .array()
        .optional()
        .describe('With `replace`, best first'),
      reason: text.optional().describe('Why there is no plan'),
      reasonCode: z.enum(Object.keys(REASONS)).optional(),
      relax: z.looseObject({}).nullish().describe('Changes to the request that would give a plan'),
    },
    handle: (context, { user, body }) => planDaysFor(context, user, body),
  },
];
