import {useRef, useState} from 'react';
import {failureOf, type Failure} from '../../../services/api/editorSession';

/** One piece of work at a time: a second press while it runs does nothing. */
export function useTask() {
  const running = useRef(false);
  const [busy, setBusy] = useState(false);
  const [failure, setFailure] = useState<Failure | null>(null);

  async function run(work: () => Promise<unknown>) {
    if (running.current) {
      return;
    }
    running.current = true;
    setBusy(true);
    setFailure(null);
    try {
      await work();
    } catch (error) {
      setFailure(failureOf(error));
    } finally {
      running.current = false;
      setBusy(false);
    }
  }

  return {run, busy, failure};
}
