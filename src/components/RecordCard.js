import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { SelectionNumber } from './SelectionNumber';
import { SelectionRing } from './SelectionRing';
import { SyncBadge } from './SyncBadge';

/**
 * The grid card of an artwork, character or story, with `children` as its picture. With `selectedIds` it is a checkbox
 * that shows its position in the selection; otherwise it is a button with a menu.
 */
export function RecordCard({ record, title, subtitle, width, selectedIds, onOpenMenu, children, ...pressableProps }) {
  const { t } = useTranslation('library');
  const isSelected = selectedIds?.includes(record.id);
  return (
    <View style={[styles.card, { width }]}>
      <PressableScale
        role={selectedIds ? 'checkbox' : 'button'}
        label={title}
        accessibilityHint={subtitle}
        aria-checked={isSelected}
        style={styles.content}
        {...pressableProps}
      >
        {children}
        <View style={styles.footer}>
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.subtitle}>
            {subtitle}
          </AppText>
        </View>
        {selectedIds && <SelectionNumber selectionIndex={selectedIds.indexOf(record.id)} />}
      </PressableScale>
      {isSelected && <SelectionRing />}
      {!selectedIds && <SyncBadge record={record} style={styles.syncBadge} />}
      {!selectedIds && (
        <IconButton
          icon="ellipsis-horizontal"
          iconSize={18}
          variant="plain"
          label={t('menuLabel', { title })}
          onPress={onOpenMenu}
          style={styles.menuButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: theme.radii.card, backgroundColor: theme.colors.card, ...theme.shadows.card },
  content: { borderRadius: theme.radii.card, overflow: 'hidden' },
  footer: { paddingHorizontal: 12, paddingTop: 9, paddingBottom: 11 },
  subtitle: { marginRight: 22 },
  menuButton: { position: 'absolute', right: 0, bottom: -2 },
  syncBadge: { position: 'absolute', top: 8, right: 8 },
});
