import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

const Root = lazy(async () => {
  if (Platform.OS === 'web') {
    const { loadCanvasKit } = await import('./browser/loadCanvasKit');
    await loadCanvasKit();
    return import('./browser/BrowserRoot');
  } else {
    return import('./PhoneRoot');
  }
});

registerRootComponent(() => (
  <Suspense>
    <Root />
  </Suspense>
));
