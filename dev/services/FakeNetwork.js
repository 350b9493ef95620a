/** A stand-in for connectivity that `setOnline` controls. */
export class FakeNetwork {
  isOnline = true;
  listeners = new Set();

  subscribe(listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => this.listeners.delete(listener);
  }

  setOnline(isOnline) {
    this.isOnline = isOnline;
    this.listeners.forEach((listener) => listener(isOnline));
  }
}
