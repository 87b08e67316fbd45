import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import { wording } from '@saywell/core/data/wording'
import { hasFeedback, SECTION_KEYS, type SectionKey } from '@saywell/core/domain/sections'
import type { Student } from '@saywell/core/domain/student'
import { setSection } from '@saywell/core/logic/notes/content'
import { getPlaceholder } from '@saywell/core/logic/placeholders'
import type { ContentEdit } from '@saywell/core/store/notes'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../../app/theme'
import { RowCard } from '../../ui/Card'
import { IconButton } from '../../ui/IconButton'
import { Column } from '../../ui/layout'
import { SectionLabel } from '../../ui/SectionLabel'
import { openSheet } from '../../ui/sheets/SheetHost'
import { Text } from '../../ui/Text'
import { TextInput } from '../../ui/TextInput'
import { PhraseSheet } from '../phrases/PhraseSheet'
import { SentenceSheet } from './SentenceSheet'
import type { NoteEditorModel } from './useNoteEditor'

interface SectionFieldProps {
  section: SectionKey
  text: string
  /** What a family reads if `text` stays blank. Undefined until the note has any feedback. */
  placeholder?: string
  student: Student
  hasPhrases: boolean
  editContent: (edit: ContentEdit) => void
}

const SectionField = memo(function SectionField({
  text,
  placeholder,
  hasPhrases,
  ...target
}: SectionFieldProps) {
  const { section, editContent } = target
  const label = SECTION_LABELS.en[section]
  const isBlank = text.trim() === ''
  return (
    <>
      <View style={styles.header}>
        <Column isFlexible>
          <SectionLabel section={section} />
        </Column>
        {isBlank && placeholder !== undefined && (
          <Text variant="badge" color="textMuted" style={styles.placeholderLabel}>
            {wording.notes.placeholder}
          </Text>
        )}
        {!isBlank && (
          <IconButton
            icon={ArrowUpDown}
            label={wording.notes.formatSentences(label)}
            onPress={() =>
              void openSheet((close) => <SentenceSheet {...target} text={text} close={close} />)
            }
          />
        )}
        {hasPhrases && (
          <IconButton
            icon={Bookmark}
            label={wording.phrases.formatInsert(label)}
            onPress={() => void openSheet((close) => <PhraseSheet {...target} close={close} />)}
          />
        )}
      </View>
      <TextInput
        label={label}
        placeholder={placeholder ?? wording.notes.sectionHints[section]}
        value={text}
        onChangeText={(newText) => editContent((content) => setSection(content, section, newText))}
        multiline
        isBorderless
        style={styles.input}
      />
    </>
  )
})

export function SectionFields({ editor }: { editor: NoteEditorModel }) {
  const { sections, tone } = editor.content
  return (
    <RowCard>
      {SECTION_KEYS.map((section) => (
        <SectionField
          key={section}
          section={section}
          text={sections[section]}
          placeholder={hasFeedback(sections) ? getPlaceholder(section, tone, 'en') : undefined}
          student={editor.student}
          hasPhrases={editor.notebook.phrases.length > 0}
          editContent={editor.editContent}
        />
      ))}
    </RowCard>
  )
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_SIZE,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  placeholderLabel: { paddingHorizontal: SPACING.md },
  input: { marginTop: -SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
})
