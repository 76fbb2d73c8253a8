import { Screen } from '../../components/ui';

export default [
  { name: 'Home', path: '', title: 'home:titles.home', screen: Screen, tab: 'home' },
  { name: 'Guide', path: 'help-me-choose', title: 'home:titles.guide', screen: Screen, modal: true },
];
