import { limits, type Notice } from '@wedding/contract';
import { create } from 'zustand';
import { fetchLatestNotices } from '../api/accounts';
import { clearNotifications, notify } from '../device/notifications';
import { clearToast, toast } from '../device/toast';
import { userStorage } from '../device/userStorage';
import { t } from '../i18n';
import { outdate } from './reads';

/** The weddings whose Dining tab has a dot. */
export const useNews = create<Record<string, boolean | undefined>>(() => ({}));

export const clearNews = (weddingId: string) => useNews.setState({ [weddingId]: false });

async function show(text: string) {
  if (!(await notify(text).catch(() => false))) toast(text);
}

/**
 * Shows each notice once, whether it comes live or is caught up on. Ids are remembered rather than a
 * position, because two server processes can commit out of order.
 */
export async function openInbox(userId: string, isNewAccount: boolean) {
  const storage = userStorage<string[]>(userId, 'notices');
  const stored = isNewAccount ? [] : await storage.read('seen');
  let seen = stored ?? [];
  // What predates signing in on this device was not missed here.
  let knowsThePast = stored !== undefined;
  let open = true;

  /** Returns those that were not seen before. Both lists are newest first. */
  function remember(notices: Notice[]) {
    const unseen = notices.filter(({ id }) => !seen.includes(id));
    seen = [...unseen.map(({ id }) => id), ...seen].slice(0, 2 * limits.noticesPerPage);
    if (knowsThePast) void storage.write('seen', seen);
    return unseen;
  }

  function present(notices: Notice[]) {
    const [latest] = notices;
    if (!latest) return;
    outdate('reservations');
    for (const { weddingId } of notices) useNews.setState({ [weddingId]: true });
    void show(
      notices.length > 1 ? t('notices.missed', { count: notices.length, text: latest.text }) : latest.text,
    );
  }

  return {
    receive: (notice: Notice) => present(remember([notice])),
    async catchUp() {
      if (!open) return;
      const latest = await fetchLatestNotices();
      if (!open) return;
      const wereMissed = knowsThePast;
      knowsThePast = true;
      const unseen = remember(latest);
      if (wereMissed) present(unseen);
    },
    close() {
      open = false;
      useNews.setState({}, true);
      // They name guests and reasons, and the next user of this device must not read them.
      clearToast();
      clearNotifications().catch(() => undefined);
    },
  };
}
