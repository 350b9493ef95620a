import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { theme } from '../constants/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { PressableScale } from './PressableScale';
import { SelectionMark } from './SelectionMark';
import { SelectionRing } from './SelectionRing';
import { SyncBadge } from './SyncBadge';

function SelectionNumber({ selectionIndex }) {
  if (selectionIndex < 0) return <SelectionMark isSelected={false} style={styles.mark} />;
  return (
    <View style={[styles.mark, styles.number]}>
      <AppText variant="captionBold" color="textInverse">
        {selectionIndex + 1}
      </AppText>
    </View>
  );
}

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
        <View style={[styles.footer, !selectedIds && styles.footerWithMenu]}>
          <AppText variant="label" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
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
  footerWithMenu: { paddingRight: 34 },
  menuButton: { position: 'absolute', right: -2, bottom: 7 },
  syncBadge: { position: 'absolute', top: 8, right: 8 },
  mark: { position: 'absolute', top: 8, left: 8 },
  number: {
    minWidth: 26,
    minHeight: 26,
    paddingHorizontal: 6,
    borderRadius: theme.radii.pill,
    backgroundColor: theme.colors.text,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
