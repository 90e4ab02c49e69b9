import type { LiveSignal } from '@wedding/contract';
import { LiveNotifier } from '../device/liveNotifier';
import { watchNetwork } from '../device/network';
import { checkConnection, markOnline, useConnection } from './connection';
import type { openInbox } from './notices';
import { outdate, refreshWatched } from './reads';

type Inbox = Awaited<ReturnType<typeof openInbox>>;

/** Keeps the screens current for one session. Returns how to stop. */
export function goLive(token: string, inbox: Inbox) {
  let behind = true;

  function onSignal(message: LiveSignal) {
    if (message.signal === 'changed') return outdate(message.topic);
    if (message.signal === 'ready') {
      markOnline();
      refreshWatched();
      behind = true;
    }
    // A catch-up that failed is tried again on the next heartbeat.
    if (behind) {
      behind = false;
      inbox.catchUp().catch(() => (behind = true));
    }
  }

  // Some networks carry HTTP and no sockets, and there each retry does the socket's work. A 401 on these
  // reads is also how the app learns that its session was ended elsewhere.
  async function onLost() {
    await checkConnection();
    if (!useConnection.getState().online) return;
    refreshWatched();
    await inbox.catchUp().catch(() => undefined);
  }

  const notifier = new LiveNotifier(token, { onSignal, onLost });
  notifier.onMessage(inbox.receive);
  notifier.register();

  const stopWatching = watchNetwork(() => {
    void checkConnection();
    notifier.register();
  });
  const stopFollowing = useConnection.subscribe(({ online }, before) => {
    if (!online || before.online) return;
    notifier.register();
    refreshWatched();
  });

  return () => {
    stopWatching();
    stopFollowing();
    notifier.close();
    inbox.close();
    // Ends the rechecking: with nobody signed in there is no banner to keep true.
    markOnline();
  };
}
