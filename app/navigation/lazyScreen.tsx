import { useEffect, type ComponentType } from 'react';
import { create } from 'zustand';
import { Unanswered } from '../api/failure';
import { Pending } from '../components/Pending';

/** A screen whose code a browser fetches when it is first opened. Unlike React's `lazy`, it can try again. */
export function lazyScreen<Props extends object>(load: () => Promise<{ default: ComponentType<Props> }>) {
  const useCode = create<{ Screen?: ComponentType<Props>; error?: unknown }>(() => ({}));

  function fetchCode() {
    useCode.setState({ error: undefined });
    load().then(
      (code) => useCode.setState({ Screen: code.default }),
      () => useCode.setState({ error: new Unanswered('unreachable') }),
    );
  }

  return function LazyScreen(props: Props) {
    const { Screen, error } = useCode();
    useEffect(() => fetchCode(), []);
    return Screen ? <Screen {...props} /> : <Pending error={error} refresh={fetchCode} />;
  };
}
