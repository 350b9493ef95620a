// `node scripts/renderIllustrations.mjs` renders these square images from their SVG sources.

/** Spot illustrations on a transparent background. */
export const ILLUSTRATIONS = {
  camera: require('../../assets/illustrations/spots/camera.png'),
  photos: require('../../assets/illustrations/spots/photos.png'),
  microphone: require('../../assets/illustrations/spots/microphone.png'),
  speech: require('../../assets/illustrations/spots/speech.png'),
  tracking: require('../../assets/illustrations/spots/tracking.png'),
  permissionDenied: require('../../assets/illustrations/spots/permission-denied.png'),
  offline: require('../../assets/illustrations/spots/offline.png'),
  error: require('../../assets/illustrations/spots/error.png'),
  contentRefused: require('../../assets/illustrations/spots/content-refused.png'),
  timeout: require('../../assets/illustrations/spots/timeout.png'),
  capacity: require('../../assets/illustrations/spots/capacity.png'),
  aiNotice: require('../../assets/illustrations/spots/ai-notice.png'),
  emptyDrafts: require('../../assets/illustrations/spots/empty-drafts.png'),
  emptyFinished: require('../../assets/illustrations/spots/empty-finished.png'),
  emptyCharacters: require('../../assets/illustrations/spots/empty-characters.png'),
  emptyStories: require('../../assets/illustrations/spots/empty-stories.png'),
  emptySearch: require('../../assets/illustrations/spots/empty-search.png'),
  signIn: require('../../assets/illustrations/spots/sign-in.png'),
  storeUnavailable: require('../../assets/illustrations/spots/store-unavailable.png'),
  pro: require('../../assets/illustrations/spots/pro.png'),
  parentalGate: require('../../assets/illustrations/spots/parental-gate.png'),
  storageFull: require('../../assets/illustrations/spots/storage-full.png'),
  deleteAccount: require('../../assets/illustrations/spots/delete-account.png'),
  printer: require('../../assets/illustrations/spots/printer.png'),
};

/** Five templates, each colored and as line art. */
export const SAMPLE_ART = {
  dragon: {
    colored: require('../../assets/illustrations/samples/dragon-colored.png'),
    lineArt: require('../../assets/illustrations/samples/dragon-line-art.png'),
  },
  whale: {
    colored: require('../../assets/illustrations/samples/whale-colored.png'),
    lineArt: require('../../assets/illustrations/samples/whale-line-art.png'),
  },
  fox: {
    colored: require('../../assets/illustrations/samples/fox-colored.png'),
    lineArt: require('../../assets/illustrations/samples/fox-line-art.png'),
  },
  rocket: {
    colored: require('../../assets/illustrations/samples/rocket-colored.png'),
    lineArt: require('../../assets/illustrations/samples/rocket-line-art.png'),
  },
  mandala: {
    colored: require('../../assets/illustrations/samples/mandala-colored.png'),
    lineArt: require('../../assets/illustrations/samples/mandala-line-art.png'),
  },
};

/** A drawn example of the input and the output of each `conversionMode`. */
export const PHOTO_MODE_EXAMPLES = {
  illustrate: {
    before: require('../../assets/illustrations/examples/pet-photo.png'),
    after: require('../../assets/illustrations/examples/pet-illustrated.png'),
  },
  trace: {
    before: require('../../assets/illustrations/examples/pet-photo.png'),
    after: require('../../assets/illustrations/examples/pet-traced.png'),
  },
  scan: {
    before: require('../../assets/illustrations/examples/drawing-photo.png'),
    after: require('../../assets/illustrations/examples/drawing-scanned.png'),
  },
};

/** One photo that converts well and three that do not. */
export const PHOTO_TIP_EXAMPLES = {
  good: require('../../assets/illustrations/examples/pet-photo.png'),
  distant: require('../../assets/illustrations/examples/tip-distant.png'),
  dark: require('../../assets/illustrations/examples/tip-dark.png'),
  blurred: require('../../assets/illustrations/examples/tip-blurred.png'),
};
