import { Children } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { SectionHeader } from '../../../components/SectionHeader';
import { theme } from '../../../constants/theme';

/** A card of rows with dividers, under an optional title. */
export function SettingsSection({ title, children }) {
  return (
    <View style={styles.section}>
      {title && <SectionHeader title={title} />}
      <Card style={styles.card}>
        {Children.toArray(children).map((row, rowIndex) => (
          <View key={row.key} style={[styles.row, rowIndex > 0 && styles.divider]}>
            {row}
          </View>
        ))}
      </Card>
    </View>
  );
}

/** A `ListRow` that leads to another screen. */
export function LinkRow(rowProps) {
  return <ListRow accessory={<Icon name="chevron-forward" size={18} color="textSecondary" />} {...rowProps} />;
}

/** A short status at the end of a row, on a `theme.tints` color. */
export function StatusPill({ label, tint }) {
  return (
    <View style={[styles.pill, { backgroundColor: theme.tints[tint] ?? theme.colors.control }]}>
      <AppText variant="captionBold">{label}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: 8 },
  card: { paddingVertical: 4 },
  row: { paddingVertical: 2 },
  divider: { borderTopWidth: 1, borderTopColor: theme.colors.control },
  pill: { paddingHorizontal: 10, paddingVertical: 4, borderRadius: theme.radii.pill },
});
