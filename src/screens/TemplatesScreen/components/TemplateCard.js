import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { SelectionNumber } from '../../../components/SelectionNumber';
import { SelectionRing } from '../../../components/SelectionRing';
import { TemplateTile } from '../../../components/TemplateTile';
import { DIFFICULTIES } from '../../../constants/pages';
import { theme } from '../../../constants/theme';

function DifficultyLabel({ difficulty }) {
  const { t } = useTranslation('templates');
  const level = DIFFICULTIES.indexOf(difficulty);
  return (
    <View style={styles.difficulty}>
      {DIFFICULTIES.map((key, index) => (
        <View key={key} style={[styles.dot, index <= level && styles.filledDot]} />
      ))}
      <AppText variant="caption" color="textSecondary" numberOfLines={1} style={styles.difficultyName}>
        {t(`difficulty.${difficulty}`)}
      </AppText>
    </View>
  );
}

/** A gallery card. `selectedIds` is null outside selection mode, where the card has a print button. */
export function TemplateCard({ template, width, selectedIds, onPress, onPrint }) {
  const { t } = useTranslation('templates');
  const isSelectable = selectedIds !== null;
  const isSelected = selectedIds?.includes(template.id);
  return (
    <View style={{ width }}>
      <TemplateTile
        template={template}
        width={width}
        role={isSelectable ? 'checkbox' : 'button'}
        aria-checked={isSelected}
        onPress={onPress}
      >
        <View style={styles.footer}>
          <AppText variant="label" numberOfLines={1}>
            {template.title}
          </AppText>
          <DifficultyLabel difficulty={template.difficulty} />
        </View>
        {isSelectable && <SelectionNumber selectionIndex={selectedIds.indexOf(template.id)} />}
      </TemplateTile>
      {isSelected && <SelectionRing />}
      {!isSelectable && (
        <IconButton
          icon="print-outline"
          iconSize={19}
          variant="plain"
          label={t('print', { title: template.title })}
          onPress={() => onPrint(template)}
          style={styles.printButton}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    paddingHorizontal: 12,
    paddingTop: 8,
    paddingBottom: 10,
    borderTopWidth: 1,
    borderTopColor: theme.colors.control,
  },
  difficulty: { flexDirection: 'row', alignItems: 'center', gap: 2, paddingRight: 22 },
  difficultyName: { flexShrink: 1, marginLeft: 3 },
  dot: { width: 7, height: 7, borderRadius: 4, backgroundColor: theme.colors.border },
  filledDot: { backgroundColor: theme.colors.progress },
  printButton: { position: 'absolute', right: 0, bottom: -2 },
});
