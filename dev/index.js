import { registerRootComponent } from 'expo';
import { lazy, Suspense } from 'react';
import { Platform } from 'react-native';

const Root = lazy(async () => {
  if (Platform.OS === 'web') {
    // Skia's modules read the CanvasKit global when they are imported.
    const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
    await LoadSkiaWeb({ locateFile: (fileName) => `/${fileName}` });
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
