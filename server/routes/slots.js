import { id, isoDate, queryFlag } from '#core/schemas/common.js';
import { queryNear } from '#core/schemas/explore.js';
import { valleyDate } from '#core/valley/time.js';
import { slot } from '../answers/catalog.js';
import { found, invalidInput } from '../lib/errors.js';
import { sameDayPieces } from '../lib/explore/availability.js';
import { listOf, sendJson } from '../lib/json.js';
import { DAYS_AHEAD, listSlots } from '../lib/slots/slots.js';

export default [
  {
    method: 'get',
    path: '/slots',
    summary:
      "An offering's slots on a date or over the next 14 days, or today's free slots at wineries nearby",
    access: 'anyone',
    query: queryNear({ offeringId: id, date: isoDate, sameDay: queryFlag }),
    answer: { slots: slot.array() },
    async handle(context, { query: { offeringId, date, sameDay, ...position }, res }) {
      if (Boolean(offeringId) === Boolean(sameDay))
        throw invalidInput('offeringId', 'give either this or sameDay');
      if (sameDay) return sendJson(res, listOf('slots', await sameDayPieces(context, position)));

      const offering = found(context.catalog.current.offeringById.get(offeringId), 'offering');
      const span = date ? { date, days: 1 } : { date: valleyDate(context.now()), days: DAYS_AHEAD };
      return { slots: await listSlots(context, offering, span) };
    },
  },
];
