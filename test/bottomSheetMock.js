import { useImperativeHandle, useState } from 'react';
import { FlatList, ScrollView, TextInput, View } from 'react-native';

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
  return isPresented ? children : null;
}

export const BottomSheetModalProvider = ({ children }) => children;
export const BottomSheetBackdrop = View;
export const BottomSheetView = View;
export const BottomSheetFlatList = FlatList;
export const BottomSheetScrollView = ScrollView;
export const BottomSheetTextInput = TextInput;
