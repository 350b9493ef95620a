import { ApiError } from '../../api/ApiError';
import { describeError } from '../../constants/errorStates';

/** Returns whether `error` comes from the network or a full disk rather than from a defect. */
export const isExpectedError = (error) => error instanceof ApiError || error.code === 'storage_full';

/** Maps a failed preview or export to the `illustration`, `title` and `message` of an `EmptyState`. */
export function describeExportError(t, error) {
  if (error.code === 'offline') return { ...describeError(t, error.code), message: t('export:templateOffline') };
  if (isExpectedError(error)) return describeError(t, error.code);
  return { illustration: 'error', title: t('export:failed.title'), message: t('export:failed.message') };
}
