import { Screen } from '../../components/ui';

export default [
  { name: 'Wine', path: 'wines/:id', title: 'wine:titles.wine', screen: Screen },
  { name: 'Winery', path: 'wineries/:id', title: 'wine:titles.winery', screen: Screen },
  { name: 'MyRatings', path: 'ratings', title: 'wine:titles.myRatings', screen: Screen, access: 'user' },
  {
    name: 'RateFlight',
    path: 'offerings/:id/rate',
    title: 'wine:titles.rateFlight',
    screen: Screen,
    access: 'user',
  },
];
