/** A Microphone that follows `Date.now()`. `isAcquired` holds from `prepare` until `stop`. */
export function createFakeMicrophone() {
  let startTime
  let takeCount = 0
  const microphone = {
    isAcquired: false,
    requestPermission: async () => true,
    async prepare() {
      if (microphone.isAcquired) throw new Error('prepare was called before the previous stop')
      microphone.isAcquired = true
    },
    record() {
      startTime = Date.now()
    },
    getStatus: () =>
      startTime === undefined
        ? { isRecording: false, durationMs: 0, level: 0 }
        : { isRecording: true, durationMs: Date.now() - startTime, level: 0.5 },
    async stop() {
      startTime = undefined
      microphone.isAcquired = false
      return `take-${++takeCount}.m4a`
    },
    /** Ends the recording as an incoming call would. */
    interruptRecording() {
      startTime = undefined
    },
  }
  return microphone
}
