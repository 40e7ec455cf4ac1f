import { useRef, useState } from 'react';

/** Runs one thing at a time, so that a double tap acts once, and keeps its failure for showing. */
export function useTask() {
  const running = useRef(false);
  const [state, setState] = useState<{ busy: boolean; failure?: unknown }>({ busy: false });

  async function run(work: () => Promise<unknown>) {
    if (running.current) return;
    running.current = true;
    setState({ busy: true });
    try {
      await work();
      setState({ busy: false });
    } catch (failure) {
      setState({ busy: false, failure });
    }
    running.current = false;
  }

  return { ...state, run };
}
