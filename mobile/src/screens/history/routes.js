import { ImportScreen } from './ImportScreen';

export default [
  { name: 'ImportHistory', path: 'import', title: 'history:title', screen: ImportScreen, access: 'user' },
];
