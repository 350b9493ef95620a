import { useNavigation, useRoute } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { filterByQuery } from '../../constants/search';

/** Holds the gallery's search text, category and difficulty, and returns the templates that match all three. */
export function useTemplateFilters(templates) {
  const { t } = useTranslation('templates');
  const navigation = useNavigation();
  // Both are route parameters, so "See all" on Home replaces them.
  const { category = null, difficulty = 'any' } = useRoute().params ?? {};
  const [query, setQuery] = useState('');

  const getSearchText = (template) =>
    [template.title, t(`category.${template.category}`), ...template.keywords].join(' ');
  const templatesOfAnyDifficulty = filterByQuery(templates, query, getSearchText).filter(
    (template) => category === null || template.category === category,
  );
  const matchingTemplates = templatesOfAnyDifficulty.filter(
    (template) => difficulty === 'any' || template.difficulty === difficulty,
  );

  const setCategory = (nextCategory) => navigation.setParams({ category: nextCategory });

  return {
    matchingTemplates,
    otherDifficultyCount: templatesOfAnyDifficulty.length - matchingTemplates.length,
    query,
    category,
    difficulty,
    setCategory,
    setDifficulty: (nextDifficulty) => navigation.setParams({ difficulty: nextDifficulty }),
    setQuery(nextQuery) {
      // A new search covers every category.
      if (query === '') setCategory(null);
      setQuery(nextQuery);
    },
  };
}
