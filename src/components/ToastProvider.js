import { createContext, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';

const TOAST_DURATION_MS = 3500;

export const ToastContext = createContext(null);

/** Hosts the message that `useToast` shows. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const { top } = useSafeAreaInsets();

  const showToast = useCallback((message, { isError = false } = {}) => {
    AccessibilityInfo.announceForAccessibility(message);
    setToast({ message, isError });
  }, []);

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(() => setToast(null), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <Animated.View role="alert" entering={FadeInUp} exiting={FadeOut} style={[styles.toast, { top: top + 64 }]}>
          <Icon name={toast.isError ? 'alert-circle' : 'checkmark-circle'} color={toast.isError ? 'progress' : 'pro'} />
          <AppText variant="label" color="textInverse" style={styles.message}>
            {toast.message}
          </AppText>
        </Animated.View>
      )}
    </ToastContext>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: 16,
    paddingVertical: 12,
    borderRadius: theme.radii.sheet,
    backgroundColor: theme.colors.text,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    pointerEvents: 'none',
    ...theme.shadows.raised,
  },
  message: { flexShrink: 1 },
});
