import { callWorker } from '../../worker-client.web';
import { loadNetwork } from './network';
import { pooled } from './pool';

// Each holds its own runtime and recogniser, so more would cost much memory for little speed.
const MOST_LINE_READERS = 3;

/** Fetches one of scripts/text-engine-files.js, which are published beside the worker. */
async function fetchBytes(name) {
  const response = await fetch(name);
  if (!response.ok) throw new Error(`Could not load ${name} (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}

const fetchText = async (name) => new TextDecoder().decode(await fetchBytes(name));

async function startLineReader(files) {
  const call = callWorker('text-lines.worker.js');
  await call('load', files);
  return (line) => call('read', line);
}

export async function loadModels() {
  const [runtime, detector, recogniser, letters, ...wordLists] = await Promise.all([
    ...['text-runtime.wasm', 'text-detector.onnx', 'text-recogniser.onnx'].map(fetchBytes),
    fetchText('text-alphabet.txt'),
    ...[1, 2, 3].map((part) => fetchText(`text-words-${part}.json`)),
  ]);
  const length = Math.min(MOST_LINE_READERS, navigator.hardwareConcurrency);
  const [detect, ...lineReaders] = await Promise.all([
    loadNetwork(runtime, detector),
    ...Array.from({ length }, () => startLineReader({ runtime, recogniser, letters, wordLists })),
  ]);
  return { detect, withLineReader: pooled(lineReaders) };
}
