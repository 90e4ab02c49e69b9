import { useEffect, useRef, useState } from 'react';
import { messageOf } from '../api/failure';
import { toast } from '../device/toast';

export interface Progress {
  busy: boolean;
  error?: unknown;
}

/** Runs something that a tap starts. A second tap does nothing while the first is under way. */
export function useAction<Input extends unknown[]>(action: (...input: Input) => Promise<unknown>) {
  const [progress, setProgress] = useState<Progress>({ busy: false });
  const running = useRef(false);
  const mounted = useRef(true);
  useEffect(() => {
    mounted.current = true;
    return () => {
      mounted.current = false;
    };
  }, []);

  async function run(...input: Input) {
    if (running.current) return;
    running.current = true;
    setProgress({ busy: true });
    try {
      await action(...input);
      setProgress({ busy: false });
    } catch (error) {
      setProgress({ busy: false, error });
      // Whoever closed the form meanwhile must still hear that it was not saved.
      if (!mounted.current) toast(messageOf(error));
    } finally {
      running.current = false;
    }
  }

  return { ...progress, run };
}

/** For a control that has no room for an error beside it. */
export const useToastedAction = <Input extends unknown[]>(action: (...input: Input) => Promise<unknown>) =>
  useAction((...input: Input) => action(...input).catch((error: unknown) => toast(messageOf(error))));
