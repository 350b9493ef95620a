import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { Chip } from './Chip';
import { Icon } from './Icon';

/** An inline message on a `theme.tints` color, with an optional `action` (`Chip` props). */
export function Notice({ icon, tint = 'yellow', message, action }) {
  return (
    <View style={[styles.notice, { backgroundColor: theme.tints[tint] }]}>
      <Icon name={icon} />
      <AppText role="alert" variant="caption" style={styles.message}>
        {message}
      </AppText>
      {action && <Chip {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    paddingHorizontal: 14,
    paddingVertical: 10,
    borderRadius: theme.radii.tile,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
  },
  message: { flex: 1 },
  action: { backgroundColor: theme.colors.card },
});
