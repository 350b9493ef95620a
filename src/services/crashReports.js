import Bugsnag from '@bugsnag/expo';

const ERROR_CODE_PATTERN = /^\w{1,60}$/;

/** A message can quote a prompt or a file named after a title, so only the error's code is sent in its place. */
function replaceErrorMessages(event) {
  const code = String(event.originalError?.code ?? '');
  event.errors.forEach((error) => {
    error.errorMessage = ERROR_CODE_PATTERN.test(code) ? code : '';
  });
}

/**
 * Creates the Bugsnag adapter, which also reports uncaught errors. Without `apiKey` it does nothing. `endpoints`
 * replaces Bugsnag's own servers.
 */
export function createCrashReports({ apiKey, endpoints }) {
  let isTrackingAllowed = false;

  function removeIdentifiers(event) {
    if (isTrackingAllowed) return;
    event.setUser();
    delete event.device.id;
  }

  const configuration = {
    apiKey,
    endpoints,
    autoTrackSessions: false,
    enabledBreadcrumbTypes: [],
    // Metadata can hold a thrown value that is not an Error.
    redactedKeys: [/./],
    logger: null,
    onError: [replaceErrorMessages, removeIdentifiers],
  };
  const client = apiKey ? Bugsnag.createClient(configuration) : null;

  return {
    reportError: (error) => client?.notify(error),
    recordNavigation: (routeName) => client?.leaveBreadcrumb(routeName, {}, 'navigation'),
    setTrackingAllowed(isAllowed) {
      isTrackingAllowed = isAllowed;
    },
  };
}
