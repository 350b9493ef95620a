import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Chip, ChipRow } from '../../../components/Chip';
import { Notice } from '../../../components/Notice';
import { SearchField } from '../../../components/SearchField';
import { theme } from '../../../constants/theme';

function CategoryChips({ categories, value, onChange }) {
  const { t } = useTranslation('templates');
  const rowRef = useRef(null);
  const [offsets, setOffsets] = useState({});
  const selectedOffset = offsets[value] ?? 0;

  // "See all" on Home can select a category whose chip is off screen.
  useEffect(() => {
    rowRef.current.scrollTo({ x: Math.max(0, selectedOffset - 4 * theme.gutter) });
  }, [selectedOffset]);

  return (
    <ChipRow ref={rowRef}>
      <Chip label={t('allCategories')} isSelected={value === null} onPress={() => onChange(null)} />
      {categories.map((category) => (
        <Chip
          key={category}
          label={t(`category.${category}`)}
          isSelected={category === value}
          onPress={() => onChange(category)}
          onLayout={({ nativeEvent: { layout } }) => setOffsets((current) => ({ ...current, [category]: layout.x }))}
        />
      ))}
    </ChipRow>
  );
}

/** The search field, the category chips, and a notice when only the bundled templates are available. */
export function TemplateFilters({ filters, catalog }) {
  const { t } = useTranslation('templates');
  return (
    <View style={styles.filters}>
      <SearchField label={t('search')} value={filters.query} onChange={filters.setQuery} />
      <CategoryChips categories={catalog.categories} value={filters.category} onChange={filters.setCategory} />
      {!catalog.isOnline && <Notice icon="cloud-offline-outline" tint="blue" message={t('offline')} />}
      {catalog.isOnline && catalog.isError && !catalog.hasCatalog && (
        <Notice
          icon="alert-circle-outline"
          message={t('error')}
          action={{ label: t('common:retry'), onPress: catalog.refetch }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ filters: { paddingHorizontal: theme.gutter, paddingBottom: 6, gap: 9 } });
