import { z } from 'zod';
import { id, isoDate } from '#core/schemas/common.js';
import { valleyDate } from '#core/valley/time.js';
import { found } from '../lib/errors.js';
import { listSlots } from '../lib/slots/slots.js';

const DAYS_WITHOUT_A_DATE = 14;

export default [
  {
    method: 'get',
    path: '/slots',
    summary: "An offering's slots on a date, or over the next 14 days",
    access: 'anyone',
    query: z.object({ offeringId: id, date: isoDate.optional() }),
    async handle(context, { query: { offeringId, date } }) {
      const offering = found(context.catalog.current.offeringById.get(offeringId), 'offering');
      const span = date ? { date, days: 1 } : { date: valleyDate(context.now()), days: DAYS_WITHOUT_A_DATE };
      return { slots: await listSlots(context, offering, span) };
    },
  },
];
