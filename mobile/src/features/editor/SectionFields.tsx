import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import { wording } from '@saywell/core/data/wording'
import { hasFeedback, SECTION_KEYS, type SectionKey } from '@saywell/core/domain/sections'
import { setSection } from '@saywell/core/logic/notes/content'
import { getPlaceholder } from '@saywell/core/logic/placeholders'
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down'
import Bookmark from 'lucide-react-native/icons/bookmark'
import { StyleSheet, View } from 'react-native'
import { MIN_TOUCH_SIZE, SPACING } from '../../app/theme'
import { useNotebookSelector } from '../../store/useNotebook'
import { RowCard } from '../../ui/Card'
import { IconButton } from '../../ui/IconButton'
import { Column } from '../../ui/layout'
import { SectionLabel } from '../../ui/SectionLabel'
import { openSheet } from '../../ui/sheets/SheetHost'
import { Text } from '../../ui/Text'
import { TextInput } from '../../ui/TextInput'
import { PhraseSheet } from '../phrases/PhraseSheet'
import { SentenceSheet } from './SentenceSheet'
import { type NoteEditorModel, useEditedContent } from './useNoteEditor'

function SectionField({ editor, section }: { editor: NoteEditorModel; section: SectionKey }) {
  const { student, editContent } = editor
  const text = useEditedContent(editor, ({ sections }) => sections[section])
  const isBlank = text.trim() === ''
  // What a family reads if the section stays blank. Until there is feedback, a hint is shown instead.
  const placeholder = useEditedContent(editor, ({ sections, tone }) =>
    isBlank && hasFeedback(sections) ? getPlaceholder(section, tone, 'en') : undefined,
  )
  const hasPhrases = useNotebookSelector(({ phrases }) => phrases.length > 0)
  const label = SECTION_LABELS.en[section]
  const target = { section, student, editContent }
  const openSentences = () =>
    void openSheet((close) => <SentenceSheet {...target} text={text} close={close} />)
  const openPhrases = () => void openSheet((close) => <PhraseSheet {...target} close={close} />)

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
            onPress={openSentences}
          />
        )}
        {hasPhrases && (
          <IconButton
            icon={Bookmark}
            label={wording.phrases.formatInsert(label)}
            onPress={openPhrases}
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
}

export function SectionFields({ editor }: { editor: NoteEditorModel }) {
  return (
    <RowCard>
      {SECTION_KEYS.map((section) => (
        <SectionField key={section} editor={editor} section={section} />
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
