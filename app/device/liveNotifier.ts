import { livePing, type LiveHello, type LiveSignal, type Notice } from '@wedding/contract';
import type { NoticeHandler, Notifier } from './notifier';
import { serverAddress } from './serverAddress';

const heartbeatMs = 4000;
const firstRetryMs = 500;
const longestRetryMs = 15_000;

interface LiveEvents {
  onSignal(signal: LiveSignal): void;
  onLost(): void;
}

/** Holds a WebSocket to our own server, and brings it back when it drops or falls silent. */
export class LiveNotifier implements Notifier {
  private readonly handlers: NoticeHandler[] = [];
  private socket?: WebSocket;
  private heartbeat?: ReturnType<typeof setInterval>;
  private retry?: ReturnType<typeof setTimeout>;
  private failures = 0;

  constructor(
    private readonly token: string,
    private readonly events: LiveEvents,
  ) {}

  onMessage(handler: NoticeHandler) {
    this.handlers.push(handler);
  }

  register() {
    if (this.socket) return;
    clearTimeout(this.retry);
    const socket = new WebSocket(`${serverAddress.replace(/^http/, 'ws')}/live`);
    this.socket = socket;

    // A socket can stay open on a network that carries nothing, so only an answer counts as life.
    let heard = true;
    this.heartbeat = setInterval(() => {
      if (!heard) return this.reconnectLater();
      heard = false;
      if (socket.readyState === WebSocket.OPEN) socket.send(livePing);
    }, heartbeatMs);

    socket.onopen = () =>
      socket.send(JSON.stringify({ token: this.token, signals: true } satisfies LiveHello));
    socket.onmessage = ({ data }) => {
      heard = true;
      this.failures = 0;
      const message = JSON.parse(data) as Notice | LiveSignal;
      if ('signal' in message) this.events.onSignal(message);
      else for (const handler of this.handlers) handler(message);
    };
    socket.onclose = () => this.reconnectLater();
  }

  close() {
    clearInterval(this.heartbeat);
    clearTimeout(this.retry);
    if (!this.socket) return;
    this.socket.onmessage = null;
    this.socket.onclose = null;
    this.socket.close();
    this.socket = undefined;
  }

  private reconnectLater() {
    this.close();
    const pause = Math.min(firstRetryMs * 2 ** this.failures++, longestRetryMs);
    // Spread out, so that a hall full of phones does not return in the same instant.
    this.retry = setTimeout(() => this.register(), pause * (0.5 + Math.random() / 2));
    this.events.onLost();
  }
}
