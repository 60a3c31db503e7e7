import { useState } from 'react';
import { MAX_DIGITS, MIN_DIGITS } from '../../lock/passcode';
import { Refusal } from '../../photos/failures';
import CodeEntry from './code-entry';

/** Asks for a new passcode twice. */
export default function NewPasscode({ hint, onChosen }) {
  const [first, setFirst] = useState(null);

  async function confirm(code) {
    if (code === first) return onChosen(code);
    setFirst(null);
    throw new Refusal('The codes did not match. Start again.');
  }

  return first ? (
    <CodeEntry
      title="Repeat the passcode"
      hint="It cannot be recovered if you forget it."
      boxes={first.length}
      onSubmit={confirm}
    />
  ) : (
    <CodeEntry
      title="Choose a passcode"
      hint={[`Use ${MIN_DIGITS} to ${MAX_DIGITS} digits.`, hint].filter(Boolean).join(' ')}
      boxes={MAX_DIGITS}
      fewest={MIN_DIGITS}
      onSubmit={setFirst}
    />
  );
}
