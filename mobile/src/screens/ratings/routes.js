import { KeepWineScreen } from './KeepWineScreen';
import { RateTastingScreen } from './RateTastingScreen';
import { WalkInScreen } from './WalkInScreen';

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
  {
    name: 'WalkIn',
    path: 'wineries/:id/rate',
    title: 'ratings:titles.walkIn',
    screen: WalkInScreen,
  },
  {
    name: 'KeepWine',
    path: 'keep-wine',
    title: 'ratings:titles.keepWine',
    screen: KeepWineScreen,
    modal: true,
  },
];
