// Every screen, gathered from its feature. A route is { name, path, title, screen } with, optionally:
//   load    in place of `screen`: imports a module whose default export is the screen, when first needed
//   access  'user', 'concierge' or 'editor'
//   modal   slides up over where it began
//   tab     its icon in the floating bar
//   early   a tab that the web app draws while the first screen is being read
import account from '../screens/account/routes';
import booking from '../screens/booking/routes';
import catalogConsole from '../screens/console/routes';
import concierge from '../screens/concierge/routes';
import day from '../screens/day/routes';
import explore from '../screens/explore/routes';
import history from '../screens/history/routes';
import home from '../screens/home/routes';
import ratings from '../screens/ratings/routes';
import search from '../screens/search/routes';
import taste from '../screens/taste/routes';
import trip from '../screens/trip/routes';
import wine from '../screens/wine/routes';

export const ROUTES = [
  home,
  explore,
  search,
  trip,
  account,
  taste,
  wine,
  ratings,
  history,
  booking,
  day,
  concierge,
  catalogConsole,
].flat();

export const TAB_ROUTES = ROUTES.filter((route) => route.tab);
export const STACK_ROUTES = ROUTES.filter((route) => !route.tab);
