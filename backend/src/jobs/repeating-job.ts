import type { Log } from '../log';

/** Runs `step` on a timer and when woken, never twice at once. A step that returns true is run again. */
export function repeatingJob(name: string, everyMs: number, log: Log, step: () => Promise<boolean | void>) {
  let running: Promise<void> | undefined;
  let wanted = false;
  let stopped = false;

  async function work() {
    try {
      do {
        wanted = false;
        if (await step()) wanted = true;
      } while (wanted && !stopped);
    } catch (err) {
      log.error({ err, job: name }, 'A background job failed, and will run again');
    }
    running = undefined;
  }

  /** Resolves when a run that began after this call has ended. */
  async function wake() {
    if (stopped) return;
    wanted = true;
    await (running ??= work());
  }

  const timer = setInterval(wake, everyMs);
  void wake();

  return {
    wake,
    async stop() {
      stopped = true;
      clearInterval(timer);
      await running;
    },
  };
}
