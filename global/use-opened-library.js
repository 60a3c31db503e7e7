import { useEffect, useState } from 'react';
import { claimStorage } from '../device/tenancy';
import { dropStaleSecret } from '../lock/passcode';
import { explainFailure } from '../photos/failures';
import { eraseLibrary, openLibrary } from '../photos/library';

async function open(report) {
  try {
    await claimStorage(() => report({ isOpenElsewhere: true }));
    const library = await openLibrary();
    await dropStaleSecret(library);
    report({ library });
  } catch (error) {
    report({ problem: await explainFailure(error, error.message) });
  }
}

/** One of `library`, `isOpenElsewhere` and `problem`, or none while opening. */
export function useOpenedLibrary() {
  const [state, setState] = useState({});

  useEffect(() => {
    open(setState);
  }, []);

  async function erase() {
    setState({});
    try {
      await eraseLibrary(state.library);
      await open(setState);
    } catch (error) {
      setState({ problem: await explainFailure(error) });
    }
  }

  return { ...state, erase, retry: () => open(setState) };
}
