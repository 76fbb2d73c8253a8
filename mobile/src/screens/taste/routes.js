import { Screen } from '../../components/ui';

export default [
  {
    name: 'Onboarding',
    path: 'quiz',
    title: 'taste:titles.onboarding',
    screen: Screen,
    access: 'user',
    modal: true,
  },
  { name: 'Palate', path: 'palate', title: 'taste:titles.palate', screen: Screen, access: 'user' },
];
