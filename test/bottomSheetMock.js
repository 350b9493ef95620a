import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

/**
 * The library's own mock ignores present() and dismiss(), so a test could not tell an open sheet from a closed one.
 * Firing `dismiss` on an element of this sheet simulates swiping it away.
 */
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);

  function dismissSheet() {
    setIsPresented(false);
    onDismiss();
  }

  useImperativeHandle(ref, () => ({ present: () => setIsPresented(true), dismiss: dismissSheet }));
  if (!isPresented) return null;
  return (
    <Portal>
      <View onDismiss={dismissSheet}>{children}</View>
    </Portal>
  );
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
