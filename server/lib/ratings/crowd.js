// What this server has learned from everyone's ratings. `current` is { tallies, links }, and is replaced whole:
// requests keep using the old one while changed wines are reread and a worker thread learns the new.
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { isDeepStrictEqual } from 'node:util';
import { Worker } from 'node:worker_threads';
import { chunks } from '#core/collections.js';
import { publicPart } from '#core/recommend/counting.js';
import { learnLinks } from '#core/recommend/learn.js';
import { compareText } from '#core/text.js';
import { createVoteCache } from './voteCache.js';
import { changesSince } from './changes.js';
import { countAndRead } from './votes.js';

const LEARNER = new URL('learner.js', import.meta.url);
const WINES_PER_READ = 5;
// Learning from this few takes less time than starting a thread.
const MAX_VOTES_WITHOUT_WORKER = 500;
// After learning, wait this many times as long before learning again, which holds it to 2% of a core.
const REST_PER_WORK = 50;

/** Gives the `links`, and `restUntil` on the process's own clock. */
async function learn({ wineIds, votes }) {
  const started = performance.now();
  const isQuick = votes.stars.length <= MAX_VOTES_WITHOUT_WORKER;
  const [links] = isQuick
    ? [learnLinks(votes)]
    : await once(new Worker(LEARNER, { workerData: votes, execArgv: [] }), 'message');
  const indexOf = new Map(wineIds.map((id, index) => [id, index]));
  const ended = performance.now();
  return {
    links: { ...links, wineIds, indexOf },
    restUntil: isQuick ? 0 : ended + (ended - started) * REST_PER_WORK,
  };
}

// The same order on every server, and one that does not show which wine was rated last.
const sortedById = (tallies) => new Map([...tallies].sort(([a], [b]) => compareText(a, b)));

export async function openCrowd({ db }) {
  const voteCache = createVoteCache();
  const tallies = new Map();
  const stale = { tallies: true, links: true };
  let readVersion = 0;
  let restUntil = 0;
  let queue = Promise.resolve();

  function remember(wineId, { tally, votes }) {
    if (voteCache.replace(wineId, votes)) stale.links = true;
    if (isDeepStrictEqual(tally, tallies.get(wineId) ?? null)) return;
    if (tally) tallies.set(wineId, tally);
    else tallies.delete(wineId);
    stale.tallies = true;
  }

  async function rereadChanged() {
    const changes = await changesSince(db, readVersion);
    for (const wineIds of chunks(
      changes.map(({ wineId }) => wineId),
      WINES_PER_READ,
    )) {
      for (const [wineId, ratings] of await countAndRead(db, wineIds)) remember(wineId, publicPart(ratings));
      // SQLite is synchronous, so this yields to waiting requests.
      await nextTurn();
    }
    readVersion = changes.reduce((latest, { version }) => Math.max(latest, version), readVersion);
  }

  async function catchUp() {
    await rereadChanged();
    if (stale.tallies) crowd.current = { ...crowd.current, tallies: sortedById(tallies) };
    stale.tallies = false;
    if (!stale.links || performance.now() < restUntil) return;
    const learned = await learn(voteCache.table());
    crowd.current = { ...crowd.current, links: learned.links };
    restUntil = learned.restUntil;
    stale.links = false;
  }

  const crowd = {
    current: null,
    refresh: () => (queue = queue.then(catchUp, catchUp)),
    close: () => Promise.allSettled([queue]),
  };
  await crowd.refresh();
  return crowd;
}
