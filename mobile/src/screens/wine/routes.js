import { AnyWineScreen } from '../ratings/AnyWineScreen';
import { GuideScreen } from './GuideScreen';
import { WineryScreen } from './WineryScreen';

export default [
  { name: 'Wine', path: 'wines/:id', title: 'wine:titles.wine', screen: AnyWineScreen },
  { name: 'Winery', path: 'wineries/:id', title: 'wine:titles.winery', screen: WineryScreen },
  { name: 'Guide', path: 'help-me-choose', title: 'wine:titles.guide', screen: GuideScreen, modal: true },
];
