import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';

/** A row of controls above the tab bar, under an optional `caption`. */
export function TabFooter({ caption, children }) {
  return (
    <View style={styles.footer}>
      {caption ? (
        <AppText variant="caption" color="textSecondary" align="center">
          {caption}
        </AppText>
      ) : null}
      <View style={styles.row}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    width: '100%',
    maxWidth: theme.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: theme.gutter,
    paddingVertical: 8,
    gap: 6,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
});
