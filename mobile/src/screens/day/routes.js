import { Surface } from '../../lib/map/load';

function loadDay() {
  Surface.preload();
  return import('./DayScreen');
}

export default [
  { name: 'Day', path: 'day', title: 'day:titles.day', load: loadDay },
  {
    name: 'BookDay',
    path: 'day/book',
    title: 'day:titles.book',
    load: () => import('./BookDayScreen'),
    modal: true,
  },
];
