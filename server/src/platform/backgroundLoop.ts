/**
 * Repeats `step` while it finds work, then rests until it is woken or `restMs` have passed.
 * A step that fails is tried again after a rest.
 */
export function backgroundLoop(
  step: () => Promise<boolean>,
  restMs: number,
  onError: (error: Error) => void,
) {
  let stopped = false;
  let woken = false;
  let endRest: (() => void) | undefined;

  function wake() {
    woken = true;
    endRest?.();
  }

  async function run() {
    while (!stopped) {
      woken = false;
      const worked = await step().catch(onError);
      if (!worked && !woken) await new Promise<void>((resolve) => (endRest = resolve));
    }
  }

  const timer = setInterval(wake, restMs).unref();
  const running = run();
  return {
    wake,
    /** Resolves when the step in hand has ended. */
    stop() {
      stopped = true;
      clearInterval(timer);
      wake();
      return running;
    },
  };
}
