import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render } from '@testing-library/react-native';

import { AppProviders } from '../src/AppProviders';
import { NavigationRoot } from '../src/navigation/NavigationRoot';

const Stack = createNativeStackNavigator();
const EmptyScreen = () => null;

/** The routes of `RootStack`. */
export const ROUTE_NAMES = [
  'Tabs',
  'ArtworkPicker',
  'Character',
  'CharacterBuilder',
  'Doodle',
  'Export',
  'Generation',
  'Legal',
  'Onboarding',
  'Paywall',
  'Permission',
  'PhotoCrop',
  'PhotoOptions',
  'PhotoSource',
  'Prompt',
  'Scene',
  'SignIn',
  'StoryEditor',
  'StoryReader',
  'Studio',
];

/**
 * Renders `screens` (route name to component) in the app's providers, with the first one open on top of `Tabs` and
 * receiving `params`. Every other route is an empty screen. Resolves to `{getCurrentRoute, navigation}`.
 */
export async function renderScreens(runtime, screens, params) {
  const [firstName] = Object.keys(screens);
  const routeNames = [...new Set([...ROUTE_NAMES, ...Object.keys(screens)])];
  const initialState = { index: 1, routes: [{ name: 'Tabs' }, { name: firstName, params }] };
  let navigation;

  function captureNavigation({ navigation: stackNavigation, children }) {
    navigation = stackNavigation;
    return children;
  }

  render(
    <AppProviders runtime={runtime}>
      <NavigationRoot initialState={initialState}>
        <Stack.Navigator layout={captureNavigation} screenOptions={{ headerShown: false }}>
          {routeNames.map((name) => (
            <Stack.Screen key={name} name={name} component={screens[name] ?? EmptyScreen} />
          ))}
        </Stack.Navigator>
      </NavigationRoot>
    </AppProviders>,
  );
  await waitForPendingWork();
  return { navigation, getCurrentRoute: () => navigation.getState().routes.at(-1) };
}

/** Lets mocked requests resolve and their renders complete. */
export const waitForPendingWork = () => act(() => new Promise((resolve) => setTimeout(resolve, 20)));
