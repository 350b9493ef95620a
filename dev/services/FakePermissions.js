import { Platform } from 'react-native';

/** A stand-in for the system's permissions. Each starts undetermined, and a request grants it unless told otherwise. */
export class FakePermissions {
  statuses = {};
  requestResults = {};
  /** The names for which a system dialog would have appeared, in order. */
  requestedNames = [];
  openSettingsCount = 0;

  hasSystemRequest(name) {
    return name === 'tracking' ? Platform.OS === 'ios' : name !== 'speech';
  }

  async getStatus(name) {
    return this.statuses[name] ?? 'undetermined';
  }

  async requestAccess(name) {
    if (['undetermined', 'denied'].includes(await this.getStatus(name))) {
      this.requestedNames.push(name);
      this.setStatus(name, this.requestResults[name] ?? 'granted');
    }
    return this.getStatus(name);
  }

  async openSettings() {
    this.openSettingsCount += 1;
  }

  setStatus(name, status) {
    this.statuses[name] = status;
  }

  setRequestResult(name, status) {
    this.requestResults[name] = status;
  }
}
