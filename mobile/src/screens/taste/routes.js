import { CompanionScreen } from './CompanionScreen';
import { CompanionsScreen } from './CompanionsScreen';
import { OnboardingScreen } from './OnboardingScreen';
import { PalateScreen } from './PalateScreen';
import { StylePalateScreen } from './StylePalateScreen';

export default [
  {
    name: 'Onboarding',
    path: 'quiz',
    title: 'taste:titles.onboarding',
    screen: OnboardingScreen,
    modal: true,
  },
  { name: 'Palate', path: 'palate', title: 'taste:titles.palate', screen: PalateScreen },
  {
    name: 'StylePalate',
    path: 'palate/:id',
    title: 'taste:titles.style',
    screen: StylePalateScreen,
    modal: true,
  },
  { name: 'Companions', path: 'companions', title: 'taste:titles.companions', screen: CompanionsScreen },
  {
    name: 'Companion',
    path: 'companion/:id?',
    title: 'taste:titles.companion',
    screen: CompanionScreen,
    modal: true,
  },
];
