/** Replaces the global WebSocket in tests. It stays unconnected until a test calls `open`. */
export class FakeWebSocket {
  static OPEN = 1;
  static lastInstance = null;

  readyState = 0;
  sentMessages = [];

  constructor(url) {
    this.url = url;
    FakeWebSocket.lastInstance = this;
  }

  async open() {
    this.readyState = FakeWebSocket.OPEN;
    await this.onopen();
  }

  receive(message) {
    this.onmessage({ data: JSON.stringify(message) });
  }

  send(text) {
    this.sentMessages.push(JSON.parse(text));
  }

  close() {
    this.readyState = 3;
  }
}
