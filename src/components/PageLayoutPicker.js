import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsPro } from '../hooks/useIsPro';
import { useProGate } from '../hooks/useProGate';
import { Chip, ChipRow } from './Chip';
import { SectionHeader } from './SectionHeader';

const LAYOUT_ICONS = {
  square: 'square-outline',
  portrait: 'document-outline',
  landscape: 'tablet-landscape-outline',
  sticker: 'happy-outline',
};

/** The "Shape" section. The sticker layout opens the Paywall for a free user. */
export function PageLayoutPicker({ value, onChange }) {
  const { t } = useTranslation('prompt');
  const isPro = useIsPro();
  const requirePro = useProGate();

  async function selectLayout(pageLayout) {
    if (pageLayout !== 'sticker' || (await requirePro('sticker'))) onChange(pageLayout);
  }

  return (
    <View style={styles.section}>
      <SectionHeader title={t('pageLayout.title')} />
      <ChipRow gap={5}>
        {Object.entries(LAYOUT_ICONS).map(([pageLayout, icon]) => {
          const name = t(`pageLayout.${pageLayout}`);
          const isLocked = pageLayout === 'sticker' && !isPro;
          return (
            <Chip
              key={pageLayout}
              label={name}
              accessibilityLabel={isLocked ? t('common:proFeature', { name }) : name}
              icon={isLocked ? 'lock-closed' : icon}
              isSelected={pageLayout === value}
              onPress={() => selectLayout(pageLayout)}
              style={styles.chip}
            />
          );
        })}
      </ChipRow>
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: 8 }, chip: { paddingHorizontal: 11 } });
