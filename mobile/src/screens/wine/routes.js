import { GuideScreen } from './GuideScreen';
import { WineryScreen } from './WineryScreen';
import { WineScreen } from './WineScreen';

export default [
  { name: 'Wine', path: 'wines/:id', title: 'wine:titles.wine', screen: WineScreen },
  { name: 'Winery', path: 'wineries/:id', title: 'wine:titles.winery', screen: WineryScreen },
  { name: 'Guide', path: 'help-me-choose', title: 'wine:titles.guide', screen: GuideScreen, modal: true },
];
