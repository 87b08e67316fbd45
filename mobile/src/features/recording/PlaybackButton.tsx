import { wording } from '@saywell/core/data/wording'
import { setAudioModeAsync, useAudioPlayer, useAudioPlayerStatus } from 'expo-audio'
import Pause from 'lucide-react-native/icons/pause'
import Play from 'lucide-react-native/icons/play'
import { useEffect, useRef } from 'react'
import { useStore } from 'zustand'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { IconButton } from '../../ui/IconButton'
import { showSnackbar } from '../../ui/Snackbar'

export function PlaybackButton({ fileName, ordinal }: { fileName: string; ordinal: number }) {
  const { audioStore, recorder, recorderState } = useApp()
  // By default iOS deactivates the audio session 100 ms after a pause, even during a new take.
  const player = useAudioPlayer(null, { keepAudioSessionActive: true })
  const { playing } = useAudioPlayerStatus(player)
  const isRecording = useStore(recorderState, (state) => state.phase !== 'idle')
  const isPausedByUser = useRef(false)

  useEffect(() => {
    if (isRecording && playing) player.pause()
  }, [isRecording, playing, player])

  const startPlayback = useAction(async () => {
    await recorder.stopRecording()
    const uri = await audioStore.resolveUri(fileName)
    if (uri === undefined) {
      showSnackbar(wording.recording.fileMissing)
      return
    }
    await setAudioModeAsync({ playsInSilentMode: true })
    if (!isPausedByUser.current) player.replace({ uri })
    isPausedByUser.current = false
    player.play()
  })

  function pausePlayback() {
    isPausedByUser.current = true
    player.pause()
  }

  return playing ? (
    <IconButton
      icon={Pause}
      color="accent"
      label={wording.recording.formatPause(ordinal)}
      onPress={pausePlayback}
    />
  ) : (
    <IconButton
      icon={Play}
      color="accent"
      label={wording.recording.formatPlay(ordinal)}
      onPress={startPlayback.run}
    />
  )
}
