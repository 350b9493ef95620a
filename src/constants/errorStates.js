const ERROR_ILLUSTRATIONS = {
  offline: 'offline',
  storage_full: 'storageFull',
  rate_limited: 'timeout',
  content_refused: 'contentRefused',
  capacity_reached: 'capacity',
  daily_limit_reached: 'pro',
  fair_use_limit_reached: 'capacity',
  pro_required: 'pro',
  generation_failed: 'error',
  generation_timeout: 'timeout',
  generation_delayed: 'timeout',
  unusable_image: 'emptySearch',
  unsupported_image_format: 'photos',
  image_too_large: 'photos',
  image_too_many_pixels: 'photos',
  image_damaged: 'photos',
  no_speech: 'speech',
  recording_interrupted: 'microphone',
  recording_failed: 'microphone',
  not_found: 'emptySearch',
  unknown: 'error',
};

/** Maps an error code to the `illustration`, `title` and `message` of an `EmptyState`. `values` fills placeholders. */
export function describeError(t, code, values) {
  const key = code in ERROR_ILLUSTRATIONS ? code : 'unknown';
  return {
    illustration: ERROR_ILLUSTRATIONS[key],
    title: t(`errors:${key}.title`),
    message: t(`errors:${key}.message`, values),
  };
}
