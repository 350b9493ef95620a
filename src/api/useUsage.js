import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { FREE_DAILY_LIMIT } from '../constants/limits';
import { PERSISTED_QUERY_OPTIONS } from './queryClient';
import { useApiClient } from './useApiClient';

export const USAGE_QUERY_KEY = ['usage'];

const INITIAL_USAGE = { dailyLimit: FREE_DAILY_LIMIT, remainingCount: FREE_DAILY_LIMIT, resetsAt: null };
const STALE_TIME_MS = 30_000;

/** Returns whether `dateTime` is in the past, and renders again when it becomes so. */
function useHasPassed(dateTime) {
  const [now, setNow] = useState(Date.now);
  useEffect(() => {
    if (!dateTime) return undefined;
    const updateNow = () => setNow(Date.now());
    const timer = setTimeout(updateNow, dayjs(dateTime).add(1, 'second').diff());
    // Timers do not advance while the phone sleeps.
    const subscription = AppState.addEventListener('change', updateNow);
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, [dateTime]);
  return dateTime !== null && !dayjs(dateTime).isAfter(now);
}

/**
 * Returns today's usage. The last reply is kept for offline use, and its count resets once `resetsAt` has passed.
 * @returns {import('./schema').UsageResponse}
 */
export function useUsage() {
  const apiClient = useApiClient();
  const { data: usage = INITIAL_USAGE } = useQuery({
    queryKey: USAGE_QUERY_KEY,
    queryFn: () => apiClient.get('/usage'),
    staleTime: STALE_TIME_MS,
    // A generation that fails while no screen watches it gives the last creation back.
    refetchInterval: (query) => query.state.data?.remainingCount === 0 && STALE_TIME_MS,
    ...PERSISTED_QUERY_OPTIONS,
  });
  const hasReset = useHasPassed(usage.resetsAt);
  return hasReset ? { ...usage, remainingCount: usage.dailyLimit } : usage;
}
