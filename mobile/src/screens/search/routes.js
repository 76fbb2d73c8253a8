import { SearchScreen } from './SearchScreen';

export default [
  { name: 'Search', path: 'search', title: 'search:titles.search', screen: SearchScreen, tab: 'scan' },
];
