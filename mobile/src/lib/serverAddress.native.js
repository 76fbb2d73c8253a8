import Constants from 'expo-constants';

const { extra, hostUri = 'localhost' } = Constants.expoConfig;

/** From the app config; in development, the computer that serves the bundle. */
export const SERVER_URL = extra.apiUrl?.replace(/\/$/, '') ?? `http://${hostUri.split(':')[0]}:4000`;
