import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useDispatch } from 'react-redux';

import { CardGrid } from '../../../components/CardGrid';
import { EmptyState } from '../../../components/EmptyState';
import { Skeleton } from '../../../components/Skeleton';
import { theme } from '../../../constants/theme';
import { useOpenTemplate } from '../../../hooks/useOpenTemplate';
import { updatePromptDraft } from '../../../store/promptDraftSlice';
import { TemplateCard } from './TemplateCard';

const SKELETON_ITEMS = Array.from({ length: 4 }, (_, index) => ({ id: `skeleton-${index}`, isSkeleton: true }));
const CARD_FOOTER_HEIGHT = 57;

function NoMatchingTemplates({ filters: { query, difficulty, otherDifficultyCount, setDifficulty } }) {
  const { t } = useTranslation('templates');
  const dispatch = useDispatch();
  const navigation = useNavigation();

  function openPrompt() {
    if (query !== '') dispatch(updatePromptDraft({ prompt: query }));
    navigation.navigate('Prompt');
  }

  return (
    <ScrollView keyboardShouldPersistTaps="handled" keyboardDismissMode="on-drag" contentContainerStyle={styles.empty}>
      {otherDifficultyCount > 0 ? (
        <EmptyState
          illustration="emptySearch"
          title={t('otherDifficulties.title', { difficulty: t(`difficulty.${difficulty}`) })}
          message={t('otherDifficulties.message', { count: otherDifficultyCount })}
          action={{ label: t('otherDifficulties.action'), onPress: () => setDifficulty('any') }}
        />
      ) : (
        <EmptyState
          illustration="emptySearch"
          title={t('empty.title')}
          message={t('empty.message')}
          action={{ label: t('empty.action'), icon: 'sparkles', onPress: openPrompt }}
        />
      )}
    </ScrollView>
  );
}

/** The matching templates, followed by skeletons while the catalog loads. */
export function TemplateGrid({ filters, isLoading, templateExport }) {
  const { matchingTemplates, category, difficulty } = filters;
  const { selectedIds, toggleTemplate, printTemplate } = templateExport;
  const openTemplate = useOpenTemplate();
  const items = isLoading ? [...matchingTemplates, ...SKELETON_ITEMS] : matchingTemplates;
  if (items.length === 0) return <NoMatchingTemplates filters={filters} />;

  const renderCard = (item, width) =>
    item.isSkeleton ? (
      <Skeleton style={{ width, height: width + CARD_FOOTER_HEIGHT }} />
    ) : (
      <TemplateCard
        template={item}
        width={width}
        selectedIds={selectedIds}
        onPress={selectedIds ? toggleTemplate : openTemplate}
        onPrint={printTemplate}
      />
    );
  // The key returns the list to its top when a filter changes.
  return <CardGrid key={`${category}/${difficulty}`} items={items} renderCard={renderCard} />;
}

const styles = StyleSheet.create({ empty: { flexGrow: 1, padding: theme.gutter } });
