import { Screen } from '../../components/ui';

export default [
  { name: 'Search', path: 'search', title: 'search:titles.search', screen: Screen, tab: 'scan' },
];
