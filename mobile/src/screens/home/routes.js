import { Screen } from '../../components/ui';

export default [{ name: 'Home', path: '', title: 'home:titles.home', screen: Screen, tab: 'home' }];
