import { HomeScreen } from './HomeScreen';

export default [{ name: 'Home', path: '', title: 'home:titles.home', screen: HomeScreen, tab: 'home' }];
