import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import type { Language } from '@saywell/core/domain/language'
import type { SectionKey } from '@saywell/core/domain/sections'
import type { LucideIcon } from 'lucide-react-native'
import Footprints from 'lucide-react-native/icons/footprints'
import Heart from 'lucide-react-native/icons/heart'
import Sprout from 'lucide-react-native/icons/sprout'
import Star from 'lucide-react-native/icons/star'
import { Icon } from './Icon'
import { Column, Row } from './layout'
import { Text } from './Text'

export const SECTION_ICONS: Record<SectionKey, LucideIcon> = {
  strengths: Star,
  growthAreas: Sprout,
  nextSteps: Footprints,
  closing: Heart,
}

export function SectionLabel({
  section,
  language = 'en',
}: {
  section: SectionKey
  language?: Language
}) {
  return (
    <Row>
      <Icon icon={SECTION_ICONS[section]} color={section} size={16} />
      <Column isFlexible>
        <Text variant="label" color={section}>
          {SECTION_LABELS[language][section]}
        </Text>
      </Column>
    </Row>
  )
}
