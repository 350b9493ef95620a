/** A stand-in for Bugsnag that keeps what it receives and prints errors. */
export class FakeCrashReports {
  errors = [];
  routeNames = [];
  isTrackingAllowed = false;

  reportError(error) {
    this.errors.push(error);
    console.warn(error);
  }

  recordNavigation(routeName) {
    this.routeNames.push(routeName);
  }

  setTrackingAllowed(isAllowed) {
    this.isTrackingAllowed = isAllowed;
  }
}
