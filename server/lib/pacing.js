import { setTimeout as sleep } from 'node:timers/promises';

/** Runs one step of a long job, and then leaves as much time to the requests that it held up. */
export async function politely(step) {
  const started = performance.now();
  const result = await step();
  await sleep(performance.now() - started);
  return result;
}
