import { env, InferenceSession, Tensor } from 'onnxruntime-web/wasm';

/** An ONNX `model` on the WebAssembly `runtime`, as a function from colour planes to its output. */
export async function loadNetwork(runtime, model) {
  // More threads would need cross-origin isolation headers, which a plain server doesn't send.
  Object.assign(env.wasm, { wasmBinary: runtime, numThreads: 1 });
  const session = await InferenceSession.create(model, {
    // Every picture and line has its own shape, so plans and pools kept per shape only pile up.
    enableMemPattern: false,
    enableCpuMemArena: false,
    logSeverityLevel: 3,
  });
  return async ({ planes, width, height }) => {
    const input = new Tensor('float32', planes, [1, 3, height, width]);
    const outputs = await session.run({ [session.inputNames[0]]: input });
    return outputs[session.outputNames[0]].data;
  };
}
