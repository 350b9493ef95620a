import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';

import { theme } from '../../../constants/theme';

const GRADIENT_COLORS = [theme.colors.pro, theme.colors.background];

/** The gradient behind the top of the Paywall. */
export const PaywallBackground = () => <LinearGradient colors={GRADIENT_COLORS} style={styles.gradient} />;

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, left: 0, right: 0, height: '34%', opacity: 0.55 },
});
