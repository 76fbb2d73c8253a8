import { warmUp } from '../lib/catalog/warmUp.js';

const follow = ({ catalog, crowd }) => catalog.follow((next) => warmUp(next, crowd));

export default [{ name: 'follow catalog edits', every: 1000, run: follow }];
