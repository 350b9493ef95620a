import { useMutation, useQueries } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';

import { getDownloadErrorCode } from '../../api/ApiError';
import { useErrorDialog } from '../../hooks/useErrorDialog';
import { useToast } from '../../hooks/useToast';
import { loadVariant, saveVariants } from '../../store/generationThunks';

/** Loads a generation's variants and saves the user's pick. An entry of `variants` is undefined until it has loaded. */
export function useVariants(generation, onSaved) {
  const { t } = useTranslation('generation');
  const dispatch = useDispatch();
  const showError = useErrorDialog();
  const showToast = useToast();
  const [selectedIndex, setSelectedIndex] = useState(0);

  const queries = useQueries({
    queries: generation.resultKeys.map((resultKey, variantIndex) => ({
      queryKey: ['variant', resultKey],
      queryFn: () => dispatch(loadVariant(generation, variantIndex)),
      staleTime: Infinity,
      // A variant that is already stored loads offline.
      networkMode: 'always',
    })),
  });
  const variants = queries.map((query) => query.data);
  const failedQueries = queries.filter((query) => query.isError);
  const selectedVariant = variants[selectedIndex];

  const saveMutation = useMutation({
    mutationFn: (chosenVariants) => dispatch(saveVariants(generation, chosenVariants)),
    onError: () => showError('storage_full'),
    onSuccess(artworkId, chosenVariants) {
      if (chosenVariants.length > 1) showToast(t('variants.keptAll'));
    },
  });
  const saveChosenVariants = (chosenVariants) => saveMutation.mutate(chosenVariants, { onSuccess: onSaved });

  return {
    variants,
    selectedIndex,
    selectedVariant,
    setSelectedIndex,
    errorCode: failedQueries.length > 0 ? getDownloadErrorCode(failedQueries[0].error) : null,
    isSaving: saveMutation.isPending || saveMutation.isSuccess,
    reloadVariants: () => failedQueries.forEach((query) => query.refetch()),
    saveSelectedVariant: () => saveChosenVariants([selectedVariant]),
    saveAllVariants: () =>
      saveChosenVariants([...variants.filter((variant) => variant !== selectedVariant), selectedVariant]),
  };
}
