import { createContext, use, useEffect, useEffectEvent, useRef, useState } from 'react';
import { sweepTemporary } from '../device/files';
import { pickPictures, takeInterruptedPick } from '../device/picker';
import { importPhotos, summariseImport } from '../photos/import';
import { useLibrary } from './library';
import { useNotify } from './notices';
import { useAttempt } from './use-task';

const LAUNCHED_AT = Date.now();
const IDLE = { done: 0, total: 0 };

const ImportContext = createContext(null);

export const useImports = () => use(ImportContext);

/** Imports live above the screens, so that neither navigation nor the lock interrupts them. */
export function ImportProvider({ children }) {
  const library = useLibrary();
  const notify = useNotify();
  const attempt = useAttempt();
  const [progress, setProgress] = useState(IDLE);
  const [report, setReport] = useState(null);
  const lastBatch = useRef(Promise.resolve());

  async function runBatch(files) {
    const outcome = await importPhotos(library, files, () =>
      setProgress(({ done, total }) => (done + 1 === total ? IDLE : { done: done + 1, total })),
    );
    if (outcome.failures.length > 0) setReport(outcome);
    else notify(summariseImport(outcome));
  }

  function enqueue(files) {
    if (files.length === 0) return;
    setReport(null);
    setProgress(({ done, total }) => ({ done, total: total + files.length }));
    lastBatch.current = lastBatch.current.then(() => attempt(() => runBatch(files)));
  }

  const resumeAndSweep = useEffectEvent(() =>
    attempt(async () => {
      const files = await takeInterruptedPick();
      enqueue(files);
      await sweepTemporary({ before: LAUNCHED_AT, kept: files.map((file) => file.uri) });
    }),
  );
  useEffect(() => {
    resumeAndSweep();
  }, []);

  const imports = {
    progress,
    report,
    dismissReport: () => setReport(null),
    choosePhotos: () => attempt(async () => enqueue(await pickPictures({ multiple: true }))),
  };
  return <ImportContext value={imports}>{children}</ImportContext>;
}
