import { copyText } from '../device/clipboard';
import { sharePhotos } from '../photos/share';
import { useLibrary } from './library';
import { useNotify } from './notices';
import { useAttempt, useTask } from './use-task';

export function useSharePhotos(scope) {
  const library = useLibrary();
  const notify = useNotify();
  const { run, isBusy } = useTask(notify);
  const share = (seqs) =>
    run(() =>
      sharePhotos(library, { scope, seqs }, (done) => {
        if (seqs.length > 1) notify(`Prepared ${done} of ${seqs.length}`);
      }),
    );
  return { share, isSharing: isBusy };
}

export function useCopyText(scope) {
  const notify = useNotify();
  const attempt = useAttempt();
  return (text) =>
    attempt(async () => {
      await copyText(text, { isSensitive: scope.locked === true });
      notify('Copied');
    });
}
