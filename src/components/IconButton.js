import { StyleSheet } from 'react-native';

import { theme } from '../constants/theme';
import { Icon } from './Icon';
import { PressableScale } from './PressableScale';

/** A round icon button. `variant` is `card`, `floating` (above a canvas), `control`, `primary` or `plain`. */
export function IconButton({ icon, iconSize = 22, variant = 'card', isDisabled = false, style, ...pressableProps }) {
  const enabledColor = variant === 'primary' ? 'textInverse' : 'text';
  return (
    <PressableScale isDisabled={isDisabled} style={[styles.button, styles[variant], style]} {...pressableProps}>
      <Icon name={icon} size={iconSize} color={isDisabled ? 'disabled' : enabledColor} />
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: {
    width: theme.minTouchSize,
    height: theme.minTouchSize,
    borderRadius: theme.radii.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  card: { backgroundColor: theme.colors.card, ...theme.shadows.card },
  floating: {
    backgroundColor: theme.colors.card,
    borderWidth: 1,
    borderColor: theme.colors.borderStrong,
    ...theme.shadows.card,
  },
  control: { backgroundColor: theme.colors.control },
  primary: { backgroundColor: theme.colors.text },
});
