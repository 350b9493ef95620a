import { DefaultTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';

import { DialogProvider } from '../components/DialogProvider';
import { ToastProvider } from '../components/ToastProvider';
import { theme } from '../constants/theme';
import { useServices } from '../hooks/useServices';

const { accent: primary, background, card, text, border } = theme.colors;
const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, primary, background, card, text, border },
};

/** The navigation container, with the sheets and toasts that appear above every screen. */
export function NavigationRoot({ children, ...containerProps }) {
  const { crashReports } = useServices();
  const navigationRef = useNavigationContainerRef();
  // Only the name is recorded: route parameters can hold the user's text.
  const recordNavigation = () => crashReports.recordNavigation(navigationRef.getCurrentRoute().name);
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={NAVIGATION_THEME}
      onStateChange={recordNavigation}
      {...containerProps}
    >
      <ToastProvider>
        <DialogProvider>{children}</DialogProvider>
      </ToastProvider>
    </NavigationContainer>
  );
}
