// Every string that the app shows, one file per feature. A new language is a copy of the en folder.
import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import account from './en/account.json';
import booking from './en/booking.json';
import common from './en/common.json';
import concierge from './en/concierge.json';
import catalogConsole from './en/console.json';
import day from './en/day.json';
import errors from './en/errors.json';
import explore from './en/explore.json';
import guide from './en/guide.json';
import history from './en/history.json';
import home from './en/home.json';
import map from './en/map.json';
import match from './en/match.json';
import privacy from './en/privacy.json';
import ratings from './en/ratings.json';
import search from './en/search.json';
import taste from './en/taste.json';
import trip from './en/trip.json';
import wine from './en/wine.json';

const en = {
  account,
  booking,
  common,
  concierge,
  console: catalogConsole,
  day,
  errors,
  explore,
  guide,
  history,
  home,
  map,
  match,
  privacy,
  ratings,
  search,
  taste,
  trip,
  wine,
};

i18next.use(initReactI18next).init({
  lng: 'en',
  fallbackLng: 'en',
  resources: { en },
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // React shows text as text, so escaping it here would show the escapes.
  interpolation: { escapeValue: false },
  saveMissing: true,
  missingKeyHandler: (languages, namespace, key) =>
    namespace !== 'errors' && console.error(`No string for ${namespace}:${key}`),
});
