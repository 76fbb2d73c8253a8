// When a wine's ratings reach the public figures. Accounts' ratings are counted in batches, so that a figure never
// moves by one person's stars. A wine's ratings are { accounts, imported, tally }:
//   accounts  each { rater, stars, counted }: the stars now and as last counted, either of which may be null
//   imported  each { rater, stars }: the operator's crowd, which has no accounts and counts at once
//   tally     the accounts' tally as last counted, which still holds any account deleted since
import { sum } from '../collections.js';
import { MIN_PEOPLE, pool } from './figures.js';

export const tallyOf = (votes) => [votes.length, sum(votes.map(({ stars }) => stars))];

export const currentVotes = (accounts) => accounts.filter(({ stars }) => stars !== null);

/** Whether enough people now differ from the last count. An edit that was undone is no difference. */
export function isBatchDue({ accounts, tally }) {
  const deletedAccounts = tally[0] - accounts.filter(({ counted }) => counted !== null).length;
  const changed = accounts.filter(({ stars, counted }) => stars !== counted).length;
  const remaining = currentVotes(accounts).length;
  // One or two left over could be told apart from the imported ratings by subtraction.
  return deletedAccounts + changed >= MIN_PEOPLE && (remaining === 0 || remaining >= MIN_PEOPLE);
}

/**
 * The `tally` to show, or null, and the `votes` to learn from. Once a counted rating is deleted, nothing is learned
 * from any account's rating of the wine until its next batch: leaving out only that one would show what it was.
 */
export function publicPart({ accounts, imported, tally }) {
  const staying = currentVotes(accounts)
    .filter(({ counted }) => counted !== null)
    .map(({ rater, counted }) => ({ rater, stars: counted }));
  return {
    tally: staying.length + imported.length >= MIN_PEOPLE ? pool([tally, tallyOf(imported)]) : null,
    votes: staying.length === tally[0] ? [...staying, ...imported] : imported,
  };
}
