// Runs timed work. Each file in jobs/ exports a list of { name, every, run, irreversible? }, and each job is safe
// to run in several servers at once. One that is `irreversible` acts on the time for good, so it waits while the clock
// may be wrong.
import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isOutage } from './db/outage.js';
import { watchForJumps } from './lib/clock.js';
import { loadFolder } from './loadFolder.js';

export const JOBS = (await loadFolder(new URL('jobs/', import.meta.url))).flatMap(([, file]) => file.default);

/** Starts every job, and gives a function that stops them once the runs under way have finished. */
export function startJobs(context) {
  const stopping = new AbortController();
  setMaxListeners(JOBS.length, stopping.signal);
  const hasJumpedAhead = watchForJumps(context.now);
  const loops = JOBS.map(async ({ name, every, run, irreversible }) => {
    let failing = false;
    while (!stopping.signal.aborted) {
      try {
        if (!irreversible || !hasJumpedAhead()) await run(context);
        if (failing) context.log.info({ job: name }, 'Timed work has recovered');
        failing = false;
      } catch (error) {
        context.storage.noteFailure(error);
        // Once for an outage, not once a second.
        if (!failing || !isOutage(error))
          context.log.error({ job: name, stack: error.stack }, 'Timed work failed, and will be tried again');
        failing = true;
      }
      await sleep(every, null, { signal: stopping.signal }).catch(() => {});
    }
  });
  return () => {
    stopping.abort();
    return Promise.all(loops);
  };
}
