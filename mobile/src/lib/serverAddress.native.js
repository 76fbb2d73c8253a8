import Constants from 'expo-constants';

const { extra, hostUri = 'localhost' } = Constants.expoConfig;

// The bundler refuses such a release, but Gradle may reuse an earlier bundle and write only the config again.
if (!__DEV__ && !extra.apiUrl) throw new Error('This release was built without API_URL.');

/** From the app config; in development, the computer that serves the bundle. */
export const SERVER_URL = extra.apiUrl?.replace(/\/$/, '') ?? `http://${hostUri.split(':')[0]}:4000`;
