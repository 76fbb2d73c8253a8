// A worker thread that learns once and ends, which gives its memory back.
import { parentPort, workerData } from 'node:worker_threads';
import { learnLinks } from '#core/recommend/learn.js';

const links = learnLinks(workerData);
parentPort.postMessage(
  links,
  Object.values(links).map((column) => column.buffer),
);
