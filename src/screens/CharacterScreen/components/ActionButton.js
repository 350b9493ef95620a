import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { PressableScale } from '../../../components/PressableScale';
import { theme } from '../../../constants/theme';

/** A round icon above its label. */
export function ActionButton({ label, icon, onPress }) {
  return (
    <PressableScale label={label} onPress={onPress} style={styles.button}>
      <View style={styles.circle}>
        <Icon name={icon} size={22} />
      </View>
      <AppText variant="captionBold" align="center">
        {label}
      </AppText>
    </PressableScale>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, maxWidth: 84, alignItems: 'center', gap: 4 },
  circle: {
    width: 48,
    height: 48,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.card,
    alignItems: 'center',
    justifyContent: 'center',
    ...theme.shadows.card,
  },
});
