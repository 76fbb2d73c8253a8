// One stack holds the tabs. Details push over them, and forms slide up.
import Ionicons from '@expo/vector-icons/Ionicons';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { PortalHost } from '@rn-primitives/portal';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { prepareRoads } from '#core/valley/driving.js';
import { Toasts } from '../components/ui';
import { FONT_FILES } from '../lib/fonts';
import { MatchesProvider } from '../data/matches';
import { useStartup } from '../data/startup';
import { useTheme } from '../theme';
import { COVERING } from './covering';
import { Dock } from './Dock';
import { framed } from './framed';
import { linking } from './linking';
import { ROUTES, STACK_ROUTES, TAB_ROUTES } from './routes';

const PRELOAD_AFTER_MS = 1500;
// Not an iOS sheet: toasts must show above it, and a swipe must not discard a half-filled form.
const SLIDE_UP = { animation: 'slide_from_bottom', gestureEnabled: false };

const Stack = createNativeStackNavigator();
const Tab = createBottomTabNavigator();
const SCREENS = Object.fromEntries(ROUTES.map((route) => [route.name, framed(route)]));

SplashScreen.preventAutoHideAsync();

// A traveler's screens are fetched soon after the first one, so that they open when the signal has gone.
function preload() {
  const forTravellers = ROUTES.filter(({ load, access = 'user' }) => load && access === 'user');
  const timer = setTimeout(() => {
    forTravellers.forEach(({ name }) => SCREENS[name].preload());
    prepareRoads();
  }, PRELOAD_AFTER_MS);
  return () => clearTimeout(timer);
}

function Tabs() {
  const { t } = useTranslation();
  return (
    <Tab.Navigator tabBar={(props) => <Dock {...props} />} backBehavior="history" {...COVERING}>
      {TAB_ROUTES.map(({ name, title, early }) => (
        <Tab.Screen
          key={name}
          name={name}
          component={SCREENS[name]}
          options={{ title: t(title), lazy: !early }}
        />
      ))}
    </Tab.Navigator>
  );
}

export function AppNavigator() {
  const { t } = useTranslation();
  const { colors, dark } = useTheme();
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const started = useStartup();
  useEffect(preload, []);
  if (!started || !(fontsLoaded || fontError)) return null;

  return (
    <MatchesProvider>
      <NavigationContainer
        linking={linking}
        onReady={() => SplashScreen.hide()}
        theme={{
          ...DefaultTheme,
          dark,
          colors: { ...DefaultTheme.colors, background: colors.page, card: colors.page },
        }}
        documentTitle={{ formatter: (options) => t('pageTitle', { screen: options?.title }) }}
      >
        <StatusBar style="auto" />
        <Stack.Navigator {...COVERING}>
          <Stack.Screen name="Tabs" component={Tabs} />
          {STACK_ROUTES.map(({ name, title, modal }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={SCREENS[name]}
              options={{ title: t(title), ...(modal && SLIDE_UP) }}
            />
          ))}
        </Stack.Navigator>
        <Toasts />
        <PortalHost />
      </NavigationContainer>
    </MatchesProvider>
  );
}
