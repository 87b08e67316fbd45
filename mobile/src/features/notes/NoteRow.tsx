import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { FEEDBACK_SECTION_KEYS } from '@saywell/core/domain/sections'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { useStackNavigation } from '../../app/routes'
import { SPACING } from '../../app/theme'
import { Badge } from '../../ui/Badge'
import { Icon } from '../../ui/Icon'
import { Column, Row } from '../../ui/layout'
import { SECTION_ICONS } from '../../ui/SectionLabel'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'

interface NoteRowProps {
  note: Note
  title: string
  subtitle?: string
  /** Shows one line of the first section instead of all three sections. */
  isCompact?: boolean
}

function getStatusLabel(note: Note): string | undefined {
  if (note.status === 'draft') return wording.notes.draft
  return note.unsavedContent && wording.notes.unsavedEdits
}

export const NoteRow = memo(function NoteRow({ note, title, subtitle, isCompact }: NoteRowProps) {
  const navigation = useStackNavigation()
  const { sections, transcript } = note.content
  const filledKeys = FEEDBACK_SECTION_KEYS.filter((key) => sections[key].trim() !== '')
  const visibleKeys = isCompact ? filledKeys.slice(0, 1) : filledKeys
  const statusLabel = getStatusLabel(note)
  const spokenSections = visibleKeys.map((key) => `${SECTION_LABELS.en[key]}: ${sections[key]}`)

  return (
    <Touchable
      label={[title, subtitle, statusLabel, ...spokenSections].filter(Boolean).join(', ')}
      onPress={() =>
        navigation.navigate('NoteEditor', { noteId: note.id, studentId: note.studentId })
      }
      style={styles.row}
    >
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="strong">{title}</Text>
          {Boolean(subtitle) && (
            <Text variant="caption" color="textMuted" numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </Column>
        {statusLabel !== undefined && <Badge label={statusLabel} color="growthAreas" />}
      </Row>
      {visibleKeys.map((key) => (
        <View key={key} style={styles.section}>
          <Icon icon={SECTION_ICONS[key]} color={key} size={17} />
          <Text variant="caption" numberOfLines={isCompact ? 1 : 3} style={styles.sectionText}>
            {sections[key]}
          </Text>
        </View>
      ))}
      {visibleKeys.length === 0 && (
        <Text variant="caption" color="textMuted" numberOfLines={1}>
          {transcript.trim() || wording.notes.noText}
        </Text>
      )}
    </Touchable>
  )
})

const styles = StyleSheet.create({
  row: { gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  section: { flexDirection: 'row', gap: SPACING.sm },
  sectionText: { flex: 1 },
})
