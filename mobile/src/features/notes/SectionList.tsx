import type { Language } from '@saywell/core/domain/language'
import { SECTION_KEYS, type Sections } from '@saywell/core/domain/sections'
import { Column } from '../../ui/layout'
import { SectionLabel } from '../../ui/SectionLabel'
import { Text } from '../../ui/Text'

/** The non-blank sections of a note, read-only. */
export function SectionList({ sections, language }: { sections: Sections; language?: Language }) {
  return SECTION_KEYS.filter((section) => sections[section].trim() !== '').map((section) => (
    <Column key={section} gap="xs">
      <SectionLabel section={section} language={language} />
      <Text selectable>{sections[section]}</Text>
    </Column>
  ))
}
