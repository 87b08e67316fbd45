/** `copySpeechAssets` provides the worker. The other URLs in this file are relative to it. */
export const WORKER_URL = '/speech/recognizer.js'
export const WASM_URL = 'pocketsphinx.wasm'

/** The CMU Sphinx US English model, by file name in the worker's virtual file system. */
export const MODEL_FILE_URLS = {
  'cmudict-en-us.dict': 'model/en-us/cmudict-en-us.dict',
  'en-us.lm.bin': 'model/en-us/en-us.lm.bin',
  'feat.params': 'model/en-us/en-us/feat.params',
  mdef: 'model/en-us/en-us/mdef',
  means: 'model/en-us/en-us/means',
  noisedict: 'model/en-us/en-us/noisedict',
  sendump: 'model/en-us/en-us/sendump',
  transition_matrices: 'model/en-us/en-us/transition_matrices',
  variances: 'model/en-us/en-us/variances',
}

export const DECODER_OPTIONS = {
  '-hmm': '/',
  '-lm': '/en-us.lm.bin',
  '-dict': '/cmudict-en-us.dict',
  // Lazily loaded files cannot be memory-mapped.
  '-mmap': 'no',
  // With the default floor, scores of zero-variance Gaussians overflow int32 and WebAssembly traps.
  '-varfloor': '1',
  // Limits the active HMMs per frame, which bounds decoding time on noisy audio.
  '-maxhmmpf': '3000',
  // With the default word beams, overlapping voices exhaust the fixed 96 MiB heap.
  '-wbeam': '1e-15',
  '-fwdflatwbeam': '1e-15',
  '-remove_noise': 'yes',
  '-logfn': '/dev/null',
}
