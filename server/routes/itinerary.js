import { idParams } from '#core/schemas/common.js';
import { itemChange, newPlan } from '#core/schemas/trip.js';
import { item } from '../responses/trip.js';
import {
  addPlan,
  changeItem,
  listItinerary,
  noteRatePrompt,
  removePlan,
} from '../lib/itinerary/itinerary.js';

export default [
  {
    method: 'get',
    path: '/itinerary',
    summary: "My bookings and personal plans, earliest first, in the valley's dates and times",
    access: 'user',
    response: { items: item.array() },
    handle: async (context, { user }) => ({ items: await listItinerary(context, user.id) }),
  },
  {
    method: 'post',
    path: '/itinerary',
    summary: 'Add a personal plan',
    access: 'user',
    creates: true,
    body: newPlan,
    response: { item },
    handle: async (context, { user, body, recordId }) => ({
      item: await addPlan(context, user.id, { id: recordId, ...body }),
    }),
  },
  {
    method: 'patch',
    path: '/itinerary/:id',
    summary: "Change a personal plan, or the notes of a booking's item",
    access: 'user',
    params: idParams,
    body: itemChange,
    response: { item },
    handle: async (context, { user, params, body }) => ({
      item: await changeItem(context, user.id, params.id, body),
    }),
  },
  {
    method: 'delete',
    path: '/itinerary/:id',
    summary: 'Remove a personal plan',
    access: 'user',
    params: idParams,
    handle: (context, { user, params }) => removePlan(context, user.id, params.id),
  },
  {
    method: 'post',
    path: '/bookings/:id/rate-prompt',
    summary: "Note that I was asked to rate a tasting's wines, so that no device asks again",
    access: 'user',
    params: idParams,
    handle: (context, { user, params }) => noteRatePrompt(context, user.id, params.id),
  },
];
