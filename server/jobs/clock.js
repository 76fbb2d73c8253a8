import { undoFutureTimes } from '../lib/futureTimes.js';

export default [{ name: 'undo times from a clock that was ahead', every: 5000, run: undoFutureTimes }];
