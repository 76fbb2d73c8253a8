// What this server has learned from everyone's ratings. `current` is { tallies, links }, and is replaced whole:
// requests keep using the old one while changed wines are reread and a worker thread learns the new.
import { once } from 'node:events';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { Worker } from 'node:worker_threads';
import { chunks, groupBy } from '#core/collections.js';
import { learnLinks } from '#core/recommend/learn.js';
import { createVoteCache } from './voteCache.js';
import { changesSince } from './changes.js';
import { readVotes } from './votes.js';

const LEARNER = new URL('learner.js', import.meta.url);
const WINES_PER_READ = 25;
// Learning from this few takes less time than starting a thread.
const MAX_VOTES_WITHOUT_WORKER = 500;

async function learn({ wineIds, votes }) {
  const [links] =
    votes.stars.length <= MAX_VOTES_WITHOUT_WORKER
      ? [learnLinks(votes)]
      : await once(new Worker(LEARNER, { workerData: votes, execArgv: [] }), 'message');
  return { ...links, wineIds, indexOf: new Map(wineIds.map((id, index) => [id, index])) };
}

export async function openCrowd({ db }) {
  const voteCache = createVoteCache();
  let learnedVersion = 0;
  let queue = Promise.resolve();

  async function relearnIfMoved() {
    const changes = await changesSince(db, learnedVersion);
    if (crowd.current && !changes.length) return;
    for (const wineIds of chunks(
      changes.map(({ wineId }) => wineId),
      WINES_PER_READ,
    )) {
      const votesByWine = groupBy(await readVotes(db, wineIds), (vote) => vote.wineId);
      for (const wineId of wineIds) voteCache.replace(wineId, votesByWine.get(wineId) ?? []);
      // SQLite is synchronous, so this yields to waiting requests.
      await nextTurn();
    }
    crowd.current = { links: await learn(voteCache.table()), tallies: voteCache.tallies() };
    learnedVersion = changes.reduce((latest, { version }) => Math.max(latest, version), learnedVersion);
  }

  const crowd = {
    current: null,
    refresh: () => (queue = queue.then(relearnIfMoved, relearnIfMoved)),
    close: () => Promise.allSettled([queue]),
  };
  await crowd.refresh();
  return crowd;
}
