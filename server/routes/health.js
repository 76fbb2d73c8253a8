import { sql } from 'kysely';

export default [
  {
    method: 'get',
    path: '/health',
    summary: 'Answers 200 once every route is ready and the database answers',
    access: 'anyone',
    async handle({ db, config }) {
      await sql`select 1`.execute(db);
      return { status: 'ok', demo: config.demo };
    },
  },
];
