import { Screen } from '../../components/ui';

export default [
  { name: 'Console', path: 'console', title: 'console:titles.console', screen: Screen, access: 'editor' },
];
