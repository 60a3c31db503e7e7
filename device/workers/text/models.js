import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

/** Fetches one of scripts/text-engine-files.js, which are published beside the worker. */
async function fetchBytes(name) {
  const response = await fetch(new URL(name, self.location.href));
  if (!response.ok) throw new Error(`Could not load ${name} (${response.status})`);
  return new Uint8Array(await response.arrayBuffer());
}

/** A network as a function from colour planes to its output tensor. */
async function network(bytes) {
  const session = await InferenceSession.create(bytes, {
    // Every picture and line has its own shape, so plans and pools kept per shape only pile up.
    enableMemPattern: false,
    enableCpuMemArena: false,
    logSeverityLevel: 3,
  });
  return async ({ planes, width, height }) => {
    const input = new Tensor('float32', planes, [1, 3, height, width]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    return outputs[session.outputNames[0]];
  };
}

const fetchText = async (name) => new TextDecoder().decode(await fetchBytes(name));

export async function loadModels() {
  const [runtime, detector, recogniser, letters, ...wordLists] = await Promise.all([
    ...['text-runtime.wasm', 'text-detector.onnx', 'text-recogniser.onnx'].map(fetchBytes),
    fetchText('text-alphabet.txt'),
    ...[1, 2, 3].map((part) => fetchText(`text-words-${part}.json`)),
  ]);
  // More threads would need cross-origin isolation headers, which a plain server doesn't send.
  Object.assign(env.wasm, { wasmBinary: runtime, numThreads: 1 });
  return {
    detect: await network(detector),
    recognise: await network(recogniser),
    alphabet: ['', ...letters.trimEnd().split(/\r?\n/), ' '],
    knownWords: new Set(wordLists.flatMap((list) => JSON.parse(list))),
  };
}
