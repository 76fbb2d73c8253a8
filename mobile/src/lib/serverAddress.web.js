import Constants from 'expo-constants';

/** The server that served the page, except under Expo's development server. */
export const SERVER_URL = (__DEV__ && Constants.expoConfig.extra.apiUrl) || window.location.origin;
