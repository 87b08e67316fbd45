/** A Transcriber whose calls stay pending until the test settles them through `calls`. */
export function createDeferredTranscriber() {
  const calls = []
  return {
    calls,
    isAvailable: async () => true,
    transcribe: (uri, onProgress) =>
      new Promise((resolve, reject) => calls.push({ uri, onProgress, resolve, reject })),
  }
}

/** A Refiner whose calls stay pending until the test settles them through `calls`. */
export function createDeferredRefiner() {
  const calls = []
  return {
    calls,
    isAvailable: async () => true,
    refine: (request) => new Promise((resolve) => calls.push({ request, resolve })),
  }
}
