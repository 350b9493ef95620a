import { NavigationContainerRefContext } from '@react-navigation/native';
import { use, useCallback } from 'react';

/** Returns `presentScreen(routeName, params)`, which opens a screen of the root stack and resolves when it closes. */
export function usePresentScreen() {
  const rootNavigation = use(NavigationContainerRefContext);

  return useCallback(
    (routeName, params) =>
      new Promise((resolve) => {
        rootNavigation.navigate(routeName, params);
        const unsubscribe = rootNavigation.addListener('state', () => {
          if (rootNavigation.getRootState().routes.some((route) => route.name === routeName)) return;
          unsubscribe();
          resolve();
        });
      }),
    [rootNavigation],
  );
}
