import { Screen } from '../../components/ui';

export default [
  { name: 'Explore', path: 'explore', title: 'explore:titles.explore', screen: Screen, tab: 'map' },
];
