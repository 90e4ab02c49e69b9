import type { ComponentProps } from 'react';
import { TopBar } from '../components/TopBar';
import { useOnline } from '../stores/connection';
import { useSession } from '../stores/session';

/** Before sign-in there is nothing to read offline, and each form reports its own failure. */
export function Header(props: Omit<ComponentProps<typeof TopBar>, 'offline'>) {
  const [online, signedIn] = [useOnline(), useSession(({ userId }) => userId !== undefined)];
  return <TopBar {...props} offline={signedIn && !online} />;
}
