import { useRef, useState } from 'react';
import { explainFailure } from '../photos/failures';
import { useNotify } from './notices';

/**
 * `run(job)` does one job at a time, so a double tap counts once. A failure is put in words and
 * kept as `problem`, or handed to `onProblem`.
 */
export function useTask(onProblem) {
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState(null);
  const isRunning = useRef(false);

  async function run(job) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setProblem(null);
    try {
      await job();
    } catch (error) {
      (onProblem ?? setProblem)(await explainFailure(error));
    }
    isRunning.current = false;
    setBusy(false);
  }

  return { run, isBusy, problem, clearProblem: () => setProblem(null) };
}

/** Runs a job whose failure is shown as a notice. */
export function useAttempt() {
  const notify = useNotify();
  return async (job) => {
    try {
      await job();
    } catch (error) {
      notify(await explainFailure(error));
    }
  };
}
