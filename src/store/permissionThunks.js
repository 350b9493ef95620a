import { giveConsent, selectHasConsent, withdrawConsent } from './permissionsSlice';

/** Returns whether a feature can work with `status`. The system's photo picker works with limited access. */
export const hasAccess = (status) => status === 'granted' || status === 'limited';

// Tracking needs a consent on iOS too, so that the app's own Settings can turn it off.
const requiresConsent = (permissions, name) => name === 'tracking' || !permissions.hasSystemRequest(name);

/**
 * Combines the system's status with the consent given in the app, and withdraws a consent that the system overrides.
 * Resolves to `{status, needsSystemRequest}`.
 */
export const refreshPermission =
  (name) =>
  async (dispatch, getState, { services: { permissions } }) => {
    const systemStatus = permissions.hasSystemRequest(name) ? await permissions.getStatus(name) : 'granted';
    const hasConsent = selectHasConsent(getState(), name);

    if (!hasAccess(systemStatus)) {
      if (hasConsent) dispatch(withdrawConsent(name));
      return { status: systemStatus, needsSystemRequest: true };
    }
    const lacksConsent = requiresConsent(permissions, name) && !hasConsent;
    return { status: lacksConsent ? 'undetermined' : systemStatus, needsSystemRequest: false };
  };

/** Acts on an accepted pre-prompt: makes the system request, if one exists, and records the consent. */
export const acceptPermission =
  (name) =>
  async (dispatch, getState, { services: { permissions } }) => {
    const systemStatus = permissions.hasSystemRequest(name) ? await permissions.requestAccess(name) : 'granted';
    if (hasAccess(systemStatus) && requiresConsent(permissions, name)) dispatch(giveConsent(name));
  };
