// Holds requests open until their versions move. One round of queries a second serves all who are waiting.
import { setImmediate as nextTurn, setTimeout as sleep } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { chunks } from '#core/collections.js';
import { MAX_WAIT_MS } from '#core/schemas/changes.js';
import { readVersions } from './versions.js';

const CHECK_EVERY_MS = 1000;
// SQLite holds the thread while it reads, so other requests get a turn between batches.
const MAX_BATCH = 50;

export function watchChanges(context) {
  const waiters = new Set();
  let checking = null;
  const closing = new AbortController();

  async function check(batch) {
    try {
      const versions = await readVersions(context, batch);
      batch.forEach(
        (waiter, at) => isDeepStrictEqual(versions[at], waiter.known) || waiter.end(versions[at]),
      );
    } catch (error) {
      batch.forEach((waiter) => waiter.fail(error));
    }
  }

  async function checkWhileAnyWait() {
    while (waiters.size) {
      await sleep(CHECK_EVERY_MS, null, { signal: closing.signal }).catch(() => {});
      for (const batch of chunks([...waiters], MAX_BATCH)) await check(batch).then(nextTurn);
    }
    checking = null;
  }

  /** Answers everyone now, and says how many were waiting. */
  const endWaits = () => [...waiters].map((waiter) => waiter.end(waiter.known)).length;

  return {
    /** Gives the caller's versions once they differ from `known`, the wait is over, or `res` has closed. */
    async after(known, { user, sessionId }, res) {
      const [versions] = await readVersions(context, [{ user, sessionId }]);
      if (closing.signal.aborted || res.closed || !isDeepStrictEqual(versions, known)) return versions;
      const waiter = { user, sessionId, known };
      const answer = new Promise((end, fail) => Object.assign(waiter, { end, fail }));
      const giveUp = () => waiter.end(known);
      const timer = setTimeout(giveUp, MAX_WAIT_MS);
      res.once('close', giveUp);
      waiters.add(waiter);
      checking ??= checkWhileAnyWait();
      return answer.finally(() => {
        clearTimeout(timer);
        waiters.delete(waiter);
      });
    },
    endWaits,
    async close() {
      closing.abort();
      endWaits();
      await checking;
    },
  };
}
