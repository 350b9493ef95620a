import { useTranslation } from 'react-i18next';

import { useUsage } from '../../../api/useUsage';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { describeError } from '../../../constants/errorStates';
import { useProGate } from '../../../hooks/useProGate';
import { useGenerationNavigation } from '../useGenerationNavigation';

/** Explains `errorCode` and offers the step that can resolve it. */
export function GenerationError({ generation, errorCode, onRetry }) {
  const { t } = useTranslation('generation');
  const usage = useUsage();
  const requirePro = useProGate();
  const { canEditRequest, editRequest, closeGeneration, openTemplates } = useGenerationNavigation(generation);

  async function retryWithPro(feature) {
    if (await requirePro(feature)) onRetry();
  }

  function getAction() {
    const editAction = {
      label: canEditRequest ? t('actions.editIdea', { context: generation.request.kind }) : t('actions.goBack'),
      onPress: editRequest,
    };
    const retryAction = { label: t('common:retry'), icon: 'refresh', onPress: onRetry };
    switch (errorCode) {
      case 'content_refused':
      case 'unsupported_image_format':
      case 'image_too_large':
      case 'image_too_many_pixels':
      case 'image_damaged':
      case 'not_found':
        return editAction;
      case 'unusable_image':
        // Tracing the same picture again gives the same result, but the image service draws a new one.
        return ['trace', 'scan'].includes(generation.request.conversionMode) ? editAction : retryAction;
      case 'capacity_reached':
      case 'fair_use_limit_reached':
        return { label: t('actions.openTemplates'), onPress: openTemplates };
      case 'daily_limit_reached':
        return { label: t('actions.getPro'), icon: 'star', onPress: () => retryWithPro('dailyLimit') };
      case 'pro_required':
        return { label: t('actions.getPro'), icon: 'star', onPress: () => retryWithPro('general') };
      default:
        return retryAction;
    }
  }

  return (
    <Screen header={<ScreenHeader isModal onBack={closeGeneration} />} footer={<Button {...getAction()} />}>
      <EmptyState {...describeError(t, errorCode, { ...usage, context: 'creation' })} illustrationHeightRatio={0.3} />
    </Screen>
  );
}
