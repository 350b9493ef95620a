import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useUsage } from '../api/useUsage';
import { usesImageService } from '../store/generationsSlice';
import { prepareGeneration } from '../store/generationThunks';
import { useAiConsent } from './useAiConsent';
import { useErrorDialog } from './useErrorDialog';
import { useExclusiveCallback } from './useExclusiveCallback';
import { useIsOnline } from './useIsOnline';
import { useIsPro } from './useIsPro';
import { useProGate } from './useProGate';

/**
 * Returns `startGeneration({request, title, source, inputImagePath, destination})`, the only way to a generation. It
 * checks the connection, the daily limit and the AI consent, then opens the Generation screen. It resolves to the local
 * generation id, or to null when a check stopped it and nothing was sent.
 */
export function useStartGeneration() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isPro = useIsPro();
  const usage = useUsage();
  const requirePro = useProGate();
  const requestAiConsent = useAiConsent();
  const showError = useErrorDialog();

  async function checkDailyLimit() {
    if (usage.remainingCount > 0) return true;
    if (!isPro) return requirePro('dailyLimit');
    showError('fair_use_limit_reached', usage);
    return false;
  }

  return useExclusiveCallback(async (options) => {
    const { request } = options;
    const isCounted = usesImageService(request) || request.kind !== 'doodle';
    if (!isOnline) {
      showError('offline', { context: 'creation' });
      return null;
    }
    if (isCounted && !(await checkDailyLimit())) return null;
    if (!(await requestAiConsent(request))) return null;

    try {
      const generationId = await dispatch(prepareGeneration(options));
      navigation.navigate('Generation', { generationId });
      return generationId;
    } catch {
      showError('storage_full');
      return null;
    }
  });
}
