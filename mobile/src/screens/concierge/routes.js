import { Screen } from '../../components/ui';

export default [
  { name: 'Chat', path: 'concierge', title: 'concierge:titles.chat', screen: Screen, access: 'user' },
  { name: 'Desk', path: 'desk', title: 'concierge:titles.desk', screen: Screen, access: 'concierge' },
];
