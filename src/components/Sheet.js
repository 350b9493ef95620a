import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetModalProvider,
  BottomSheetScrollView,
} from '@gorhom/bottom-sheet';
import { createContext, use, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';
import { AppText } from './AppText';

/** True inside a sheet, where a text input must report its focus to the sheet. */
export const IsInSheetContext = createContext(false);

const SetOpenSheetCountContext = createContext(null);

/** Hosts sheets above `children`, and hides `children` from screen readers while a sheet is open. */
export function SheetProvider({ children }) {
  const [openSheetCount, setOpenSheetCount] = useState(0);
  return (
    <SetOpenSheetCountContext value={setOpenSheetCount}>
      <BottomSheetModalProvider>
        <View collapsable={false} aria-hidden={openSheetCount > 0} style={styles.screens}>
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetOpenSheetCountContext>
  );
}

function SheetBackdrop(backdropProps) {
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...backdropProps}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.4}
      accessibilityLabel={t('dismiss')}
      accessibilityHint={t('dismissHint')}
      style={[backdropProps.style, styles.backdrop]}
    />
  );
}

const SheetBackground = ({ style }) => <View style={[style, styles.background]} />;
const SheetHandle = () => <View style={styles.handle} />;

function SheetModal({ isOpen, onDismiss, title, accessory, isContentDraggable = true, children }) {
  const modalRef = useRef(null);
  const setOpenSheetCount = use(SetOpenSheetCountContext);
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    if (!isOpen) {
      modalRef.current.dismiss();
      return undefined;
    }
    modalRef.current.present();
    setOpenSheetCount((count) => count + 1);
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      modalRef.current.dismiss();
      return true;
    });
    return () => {
      subscription.remove();
      setOpenSheetCount((count) => count - 1);
    };
  }, [isOpen, setOpenSheetCount]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onDismiss}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 12}
      keyboardBlurBehavior="restore"
      enableContentPanningGesture={isContentDraggable}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{ marginHorizontal: Math.max(0, (width - theme.maxContentWidth) / 2) }}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled" bounces={false}>
        <View role="dialog" style={[styles.content, { paddingBottom: insets.bottom + 16 }]}>
          {title ? (
            <View style={styles.header}>
              <AppText variant="heading" numberOfLines={2} style={styles.title}>
                {title}
              </AppText>
              {accessory}
            </View>
          ) : null}
          <IsInSheetContext value>{children}</IsInSheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/**
 * A bottom sheet that is as tall as its content and scrolls when that exceeds the screen. `onClose` runs after the
 * closing animation, whatever closed it. Set `isContentDraggable` to false when the content has its own pan gestures.
 */
export function Sheet({ isOpen, onClose, ...modalProps }) {
  const [isMounted, setIsMounted] = useState(isOpen);
  if (isOpen && !isMounted) setIsMounted(true);

  function handleDismiss() {
    setIsMounted(false);
    onClose();
  }

  return isMounted ? <SheetModal isOpen={isOpen} onDismiss={handleDismiss} {...modalProps} /> : null;
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
  backdrop: { backgroundColor: theme.colors.text },
  background: {
    backgroundColor: theme.colors.card,
    borderTopLeftRadius: theme.radii.sheet,
    borderTopRightRadius: theme.radii.sheet,
  },
  handle: {
    width: 40,
    height: 4,
    marginVertical: 10,
    borderRadius: 2,
    alignSelf: 'center',
    backgroundColor: theme.colors.borderStrong,
  },
  content: { paddingHorizontal: theme.gutter, paddingTop: 4, gap: 12 },
  header: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
