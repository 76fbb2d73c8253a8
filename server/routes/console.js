import { z } from 'zod';
import {
  offeringEdit,
  pageQuery,
  providerEdit,
  recordSearch,
  revision,
  wineEdit,
} from '#core/schemas/catalog.js';
import { idParams } from '#core/schemas/common.js';
import { createRecord, setActive, updateRecord } from '../lib/catalog/editing.js';
import { findRecords, openRecord } from '../lib/catalog/listing.js';
import { OFFERINGS, PROVIDERS, WINES } from '../lib/catalog/records.js';
import { readStaffLog } from '../lib/staffLog.js';

function routesFor(kind, schema, noun) {
  const path = `/console/${kind.table}`;
  const activation = (action, summary, active) => ({
    method: 'post',
    path: `${path}/:id/${action}`,
    summary,
    params: idParams,
    body: z.object({ revision }),
    handle: (context, { params, body }) => setActive(context, kind, params.id, { ...body, active }),
  });
  return [
    {
      method: 'get',
      path,
      summary: `Find ${kind.table}, hidden and archived ones included`,
      query: recordSearch,
      handle: (context, { query }) => findRecords(context, kind, query),
    },
    {
      method: 'get',
      path: `${path}/:id`,
      summary: `Open ${noun} for editing`,
      params: idParams,
      handle: (context, { params }) => openRecord(context, kind, params.id),
    },
    {
      method: 'post',
      path,
      summary: `Create ${noun}`,
      body: schema,
      status: 201,
      async handle(context, { body, res }) {
        const created = await createRecord(context, kind, body);
        res.locals.createdId = created.record.id;
        return created;
      },
    },
    {
      method: 'put',
      path: `${path}/:id`,
      summary: `Replace ${noun}; 409 edited_elsewhere if its revision has moved`,
      params: idParams,
      body: schema.safeExtend({ revision }),
      handle: (context, { params, body }) => updateRecord(context, kind, params.id, body),
    },
    activation('archive', `Hide ${noun} from travellers`, false),
    activation('restore', `Show ${noun} again`, true),
  ];
}

export default [
  ...routesFor(PROVIDERS, providerEdit, 'a provider'),
  ...routesFor(WINES, wineEdit, 'a wine'),
  ...routesFor(OFFERINGS, offeringEdit, 'an offering'),
  {
    method: 'get',
    path: '/console/log',
    summary: 'What staff changed, newest first',
    query: pageQuery,
    handle: ({ db }, { query }) => readStaffLog(db, query.page),
  },
].map((route) => ({ ...route, access: 'editor' }));
