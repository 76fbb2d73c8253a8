import { sql } from 'kysely';
import { z } from 'zod';
import { flag } from '../responses/common.js';

export default [
  {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 once every route is ready and the database answers, and 503 while its disk is full',
    access: 'anyone',
    response: { status: z.literal('ok'), demo: flag },
    async handle({ db, config, storage }) {
      await sql`select 1`.execute(db);
      await storage.insistOnRoom();
      return { status: 'ok', demo: config.demo };
    },
  },
];
