import { wording } from '@saywell/core/data/wording'
import { updateSettings } from '@saywell/core/store/settings'
import { useState } from 'react'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../../app/theme'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { Button } from '../../ui/Button'
import { Column, Row } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { PrivacyIllustration, SectionsIllustration, SpeechIllustration } from './illustrations'

const text = wording.onboarding
const PAGES = [
  { title: text.speakTitle, hint: text.speakHint, Illustration: SpeechIllustration },
  { title: text.structureTitle, hint: text.structureHint, Illustration: SectionsIllustration },
  { title: text.permissionTitle, hint: text.permissionHint, Illustration: PrivacyIllustration },
] as const

export function OnboardingScreen() {
  const styles = useStyles()
  const { store, microphone, transcriber } = useApp()
  const [pageIndex, setPageIndex] = useState(0)
  const { title, hint, Illustration } = PAGES[pageIndex] ?? PAGES[0]

  const completeOnboarding = () =>
    store.update((notebook) => updateSettings(notebook, { hasCompletedOnboarding: true }))

  const requestPermissions = useAction(async () => {
    // A refusal is not an error here: the Note editor explains it when recording is needed.
    await microphone.requestPermission()
    await transcriber?.requestPermission?.()
    completeOnboarding()
  })

  const mainAction =
    pageIndex === PAGES.length - 1
      ? { label: text.allowMicrophone, onPress: requestPermissions.run }
      : { label: text.next, onPress: () => setPageIndex(pageIndex + 1) }

  return (
    <Screen
      placement="root"
      title={wording.common.appName}
      subtitle={text.tagline}
      footer={
        <Row gap="lg">
          <Button variant="text" label={wording.common.skip} onPress={completeOnboarding} />
          <Button {...mainAction} isFlexible />
        </Row>
      }
    >
      <View style={styles.illustration}>
        <Illustration />
      </View>
      <Column>
        <Text role="heading" variant="title" isCentered>
          {title}
        </Text>
        <Text color="textMuted" isCentered>
          {hint}
        </Text>
      </Column>
      <View
        accessible
        role="img"
        aria-label={wording.common.formatProgress(pageIndex + 1, PAGES.length)}
        style={styles.dots}
      >
        {PAGES.map((page, index) => (
          <View key={page.title} style={[styles.dot, index === pageIndex && styles.currentDot]} />
        ))}
      </View>
    </Screen>
  )
}

const useStyles = createStyles((colors) => ({
  illustration: { flexGrow: 1, justifyContent: 'center', maxHeight: 420 },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: SPACING.sm, paddingTop: SPACING.sm },
  dot: { width: 8, height: 8, borderRadius: RADIUS.pill, backgroundColor: colors.outline },
  currentDot: { width: 24, backgroundColor: colors.accent },
}))
