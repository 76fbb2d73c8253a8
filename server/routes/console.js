import { z } from 'zod';
import { changedFields } from '#core/collections.js';
import {
  offeringEdit,
  pageQuery,
  providerEdit,
  recordSearch,
  revision,
  wineEdit,
} from '#core/schemas/catalog.js';
import { idParams } from '#core/schemas/common.js';
import { consoleRow, offeringRecord, providerRecord, slot, wine } from '../responses/catalog.js';
import { count, flag, text } from '../responses/common.js';
import { staffLogEntry } from '../responses/concierge.js';
import { updateAffected } from '../lib/catalog/bookingsAffected.js';
import { createRecord, setActive, updateRecord } from '../lib/catalog/editing.js';
import { findRecords, openRecord } from '../lib/catalog/listing.js';
import { OFFERINGS, PROVIDERS, WINES } from '../lib/catalog/records.js';
import { readStaffLog } from '../lib/staffLog.js';

const rows = consoleRow.array();
const page = { rows, total: count, hasMore: flag, counts: z.record(text, count) };
const overbookedSlots = slot.omit({ offeringId: true }).array();

const affected = {
  outdatedBookings: count.describe('Upcoming bookings made under another place, wines or flight details'),
  bookingsOnClosedDates: count,
};

const withoutDefaults = (schema, names) =>
  schema.safeExtend(
    Object.fromEntries(
      names
        .filter((name) => name in schema.shape)
        .map((name) => [name, schema.shape[name].unwrap().optional()]),
    ),
  );

// A program that does not know these fields must not clear them.
const KEPT_IF_LEFT_OUT = ['email', 'website', 'closedDates', 'private', 'checkOut'];

const bookingsRouteFor = (kind) => ({
  method: 'post',
  path: `/console/${kind.table}/:id/update-bookings`,
  summary:
    'Give upcoming bookings the place, wines and flight details as they now are, and mail their travelers',
  params: idParams,
  body: z.object({ revision }),
  response: { updatedBookings: count },
  handle: (context, { params, body }) => updateAffected(context, kind, params.id, body.revision),
});

/** `opened` and `saved` are what comes with the record when it is opened and when it is saved. */
function routesFor(kind, { schema, noun, record, opened, saved }) {
  const path = `/console/${kind.table}`;
  const activation = (action, summary, active) => ({
    method: 'post',
    path: `${path}/:id/${action}`,
    summary,
    params: idParams,
    body: z.object({ revision }),
    response: { record },
    handle: (context, { params, body }) => setActive(context, kind, params.id, { ...body, active }),
  });
  return [
    {
      method: 'get',
      path,
      summary: `Find ${kind.table}, hidden and archived ones included`,
      query: recordSearch,
      response: page,
      handle: (context, { query }) => findRecords(context, kind, query),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      summary: `Open ${noun} for editing`,
      params: idParams,
      response: { record, ...opened },
      handle: (context, { params }) => openRecord(context, kind, params.id),
    },
    {
      method: 'post',
      path,
      summary: `Create ${noun}`,
      body: schema,
      creates: true,
      response: { record, ...saved },
      handle: (context, { body, recordId }) => createRecord(context, kind, recordId, body),
    },
    {
      method: 'put',
      path: `${path}/:id`,
      summary: `Replace ${noun}; 409 edited_elsewhere if its revision has moved`,
      params: idParams,
      body: withoutDefaults(schema, KEPT_IF_LEFT_OUT).safeExtend({ revision }),
      response: { record, ...saved },
      async handle(context, { params, body, res }) {
        const { before, ...response } = await updateRecord(context, kind, params.id, body);
        res.locals.change = {
          fields: Object.keys(changedFields(before, response.record)).filter((field) => field !== 'revision'),
        };
        return response;
      },
    },
    activation('archive', `Hide ${noun} from travelers`, false),
    activation('restore', `Show ${noun} again`, true),
  ];
}

export default [
  ...routesFor(PROVIDERS, {
    schema: providerEdit,
    noun: 'a provider',
    record: providerRecord,
    opened: { wines: rows, offerings: rows, ...affected },
  }),
  bookingsRouteFor(PROVIDERS),
  ...routesFor(WINES, { schema: wineEdit, noun: 'a wine', record: wine }),
  ...routesFor(OFFERINGS, {
    // Left out, the price unit is the provider's usual one.
    schema: withoutDefaults(offeringEdit, ['priceUnit']),
    noun: 'an offering',
    record: offeringRecord,
    opened: { wines: rows, ...affected },
    saved: { overbookedSlots },
  }),
  bookingsRouteFor(OFFERINGS),
  {
    method: 'get',
    path: '/console/log',
    summary: 'What staff changed, newest first',
    query: pageQuery,
    response: { entries: staffLogEntry.array(), hasMore: flag },
    handle: ({ db }, { query }) => readStaffLog(db, query.page),
  },
].map((route) => ({ ...route, access: 'editor' }));
