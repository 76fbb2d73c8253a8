import Constants from 'expo-constants';
import { Platform } from 'react-native';

/** Whether this build has a Maps key. Without one Google's map throws natively, where no error boundary can catch it. */
export const isMapAvailable = () => Boolean(Constants.expoConfig.extra.hasMapsKey[Platform.OS]);
