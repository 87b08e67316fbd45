import { wording } from '@saywell/core/data/wording'
import type { LucideIcon } from 'lucide-react-native'
import Mic from 'lucide-react-native/icons/mic'
import ShieldCheck from 'lucide-react-native/icons/shield-check'
import { View } from 'react-native'
import { createStyles, RADIUS, SPACING } from '../../app/theme'
import { Card } from '../../ui/Card'
import { Icon } from '../../ui/Icon'
import { SectionList } from '../notes/SectionList'

const WAVEFORM_HEIGHTS = [20, 48, 32, 72]

function Emblem({ icon }: { icon: LucideIcon }) {
  const styles = useStyles()
  return (
    <View style={styles.ring}>
      <View style={styles.disc}>
        <Icon icon={icon} color="onAccent" size={52} />
      </View>
    </View>
  )
}

export function SpeechIllustration() {
  const styles = useStyles()
  const bars = WAVEFORM_HEIGHTS.map((height) => (
    <View key={height} style={[styles.bar, { height }]} />
  ))
  return (
    <View style={styles.waveform}>
      {bars}
      <Emblem icon={Mic} />
      {[...bars].reverse()}
    </View>
  )
}

export function SectionsIllustration() {
  return (
    <Card>
      <SectionList sections={wording.notes.sectionHints} />
    </Card>
  )
}

export function PrivacyIllustration() {
  return <Emblem icon={ShieldCheck} />
}

const useStyles = createStyles((colors) => ({
  waveform: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
  },
  bar: { width: 8, borderRadius: RADIUS.pill, backgroundColor: colors.accent, opacity: 0.45 },
  ring: {
    alignSelf: 'center',
    padding: SPACING.xl,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.soft,
  },
  disc: { padding: SPACING.xl, borderRadius: RADIUS.pill, backgroundColor: colors.accent },
}))
