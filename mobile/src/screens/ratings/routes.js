import { RateTastingScreen } from './RateTastingScreen';

export default [
  {
    name: 'MyRatings',
    path: 'ratings',
    title: 'ratings:titles.myRatings',
    load: () => import('./MyRatingsScreen'),
    access: 'user',
  },
  {
    name: 'RateTasting',
    path: 'offerings/:id/rate',
    title: 'ratings:titles.rateTasting',
    screen: RateTastingScreen,
    access: 'user',
  },
];
