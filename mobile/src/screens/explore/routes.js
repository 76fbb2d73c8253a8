import { Surface } from '../../lib/map/load';

// The map is fetched with its screen, so that it is there when the signal has gone. The list works without it.
function load() {
  Surface.preload();
  return import('./ExplorerTab');
}

export default [
  { name: 'Explore', path: 'explore', title: 'explore:titles.explore', load, tab: 'map', early: true },
];
