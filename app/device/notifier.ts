import type { Notice } from '@wedding/contract';

export type NoticeHandler = (notice: Notice) => void;

export interface Notifier {
  /** Starts listening. Calling it again retries at once if the connection is down. */
  register(): void;
  onMessage(handler: NoticeHandler): void;
  close(): void;
}

/** Emits from a call instead of a server. */
export class LocalNotifier implements Notifier {
  private readonly handlers: NoticeHandler[] = [];
  private registered = false;

  register() {
    this.registered = true;
  }

  onMessage(handler: NoticeHandler) {
    this.handlers.push(handler);
  }

  emit(notice: Notice) {
    if (this.registered) for (const handler of this.handlers) handler(notice);
  }

  close() {
    this.registered = false;
  }
}
