import { ActivityIndicator, StyleSheet } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

const VARIANTS = {
  primary: { backgroundColor: theme.colors.text, color: 'textInverse' },
  secondary: { backgroundColor: theme.colors.control, color: 'text' },
  danger: { backgroundColor: theme.colors.accent, color: 'textInverse' },
  plain: { backgroundColor: 'transparent', color: 'textSecondary', minHeight: theme.minTouchSize },
};

/** A pill button. `variant` is `primary`, `secondary`, `danger` or `plain`. `isBusy` also disables it. */
export function Button({ label, icon, variant = 'primary', isBusy = false, isDisabled = false, onPress, style }) {
  const { color, ...variantStyle } = VARIANTS[variant];
  return (
    <PressableScale
      label={label}
      aria-busy={isBusy}
      isDisabled={isDisabled || isBusy}
      onPress={onPress}
      style={[styles.button, variantStyle, isDisabled && styles.disabled, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={theme.colors[color]} />}
      {!isBusy && icon && <Icon name={icon} color={color} />}
      <AppText variant="bodyBold" color={color} align="center" style={styles.label}>
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: theme.buttonHeight,
    paddingHorizontal: 24,
    paddingVertical: 8,
    borderRadius: theme.radii.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  label: { flexShrink: 1, fontSize: 17 },
  disabled: { opacity: 0.35 },
});
