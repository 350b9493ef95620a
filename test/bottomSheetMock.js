import { Portal, PortalProvider } from '@gorhom/portal';
import { useImperativeHandle, useState } from 'react';
import { ScrollView, TextInput, View } from 'react-native';

// The library's own mock ignores present() and dismiss(), so a test could not tell an open sheet from a closed one.
export function BottomSheetModal({ ref, children, onDismiss }) {
  const [isPresented, setIsPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setIsPresented(true),
    dismiss: () => {
      setIsPresented(false);
      onDismiss();
    },
  }));
  return isPresented ? <Portal>{children}</Portal> : null;
}

export const BottomSheetModalProvider = PortalProvider;
export const BottomSheetBackdrop = View;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
