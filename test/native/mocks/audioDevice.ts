/** The phone's audio state, which the mock recorder and player share and a test may change. */
export const audioDevice = {}

export function resetAudioDevice() {
  Object.assign(audioDevice, {
    permission: 'granted',
    /** The user's answer to the prompt, while `permission` is `undetermined`. */
    promptAnswer: 'granted',
    mode: {},
    prepareDurationMs: 0,
    isMicrophoneBusy: false,
    shouldStopFail: false,
    recorder: undefined,
    /** The content of each file that was played audibly. */
    playedAudio: [],
  })
}
