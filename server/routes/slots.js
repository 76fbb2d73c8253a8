import { z } from 'zod';
import { id, isoDate, queryFlag, queryNumber } from '#core/schemas/common.js';
import { queryNear } from '#core/schemas/explore.js';
import { valleyDate } from '#core/valley/time.js';
import { slot } from '../responses/catalog.js';
import { found, invalidInput } from '../lib/errors.js';
import { sameDaySlots } from '../lib/explore/availability.js';
import { DAYS_AHEAD, listSlots } from '../lib/slots/slots.js';

const MAX_DAYS = 31;

export default [
  {
    method: 'get',
    path: '/slots',
    summary:
      "An offering's slots on a date (or `days` from it) or over the next 14 days, or today's free slots at wineries nearby",
    access: 'anyone',
    query: queryNear({
      offeringId: id,
      date: isoDate,
      days: queryNumber(z.int().min(1).max(MAX_DAYS)),
      sameDay: queryFlag,
    }),
    response: { slots: slot.array() },
    async handle(context, { query: { offeringId, date, days, sameDay, ...position } }) {
      if (Boolean(offeringId) === Boolean(sameDay))
        throw invalidInput('offeringId', 'give either this or sameDay');
      if (sameDay) return { slots: await sameDaySlots(context, position) };

      const offering = found(context.catalog.current.offeringById.get(offeringId), 'offering');
      const span = { date: date ?? valleyDate(context.now()), days: days ?? (date ? 1 : DAYS_AHEAD) };
      return { slots: await listSlots(context, offering, span) };
    },
  },
];
