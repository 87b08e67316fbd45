import { beforeAll, describe, expect, test } from 'vitest'
import { runExpo } from '../../dev/scripts/expo.mts'

let infoPlist
let manifest
let gradleProperties

beforeAll(async () => {
  const config = JSON.parse(await runExpo('mobile', ['config', '--type', 'introspect', '--json']))
  const { ios, android } = config._internal.modResults
  infoPlist = ios.infoPlist
  manifest = android.manifest.manifest
  gradleProperties = android.gradleProperties
})

/** A blocked permission is also removed from the manifests of libraries. */
function listPermissions({ isBlocked }) {
  return manifest['uses-permission']
    .filter(({ $: attributes }) => (attributes['tools:node'] === 'remove') === isBlocked)
    .map(({ $: attributes }) => attributes['android:name'].replace('android.permission.', ''))
    .sort()
}

describe('Android', () => {
  test('Auto Backup is off', () => {
    expect(manifest.application[0].$['android:allowBackup']).toBe('false')
  })

  test('requests only the network, microphone and vibration permissions', () => {
    expect(listPermissions({ isBlocked: false })).toEqual([
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'RECORD_AUDIO',
      'VIBRATE',
    ])
  })

  test('blocks the overlay and storage permissions', () => {
    expect(listPermissions({ isBlocked: true })).toEqual([
      'READ_EXTERNAL_STORAGE',
      'SYSTEM_ALERT_WINDOW',
      'WRITE_EXTERNAL_STORAGE',
    ])
  })

  test('declares no foreground service', () => {
    expect(manifest.application[0].service ?? []).toEqual([])
  })

  test("raises AsyncStorage's database size", () => {
    expect(gradleProperties).toContainEqual({
      type: 'property',
      key: 'AsyncStorage_db_size_in_MB',
      value: '512',
    })
  })
})

describe('iOS', () => {
  test('declares no background mode', () => {
    expect(infoPlist.UIBackgroundModes ?? []).toEqual([])
  })

  test("asks only for the microphone and speech recognition, in the app's own words", () => {
    const descriptions = Object.entries(infoPlist).filter(([key]) =>
      key.endsWith('UsageDescription'),
    )
    expect(Object.fromEntries(descriptions)).toEqual({
      NSMicrophoneUsageDescription: expect.stringMatching(/^Saywell records .* on this device\.$/),
      NSSpeechRecognitionUsageDescription: expect.stringMatching(
        /^Saywell .* into text on this device\.$/,
      ),
    })
  })
})
