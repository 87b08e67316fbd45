import { SECTION_LABELS } from '@saywell/core/data/sectionLabels'
import { wording } from '@saywell/core/data/wording'
import { SECTION_KEYS, type SectionKey } from '@saywell/core/domain/sections'
import type { Student } from '@saywell/core/domain/student'
import { moveSentence } from '@saywell/core/logic/notes/content'
import { splitSentences } from '@saywell/core/logic/structuring/splitSentences'
import type { ContentEdit } from '@saywell/core/store/notes'
import { addPhrase, createPhrase } from '@saywell/core/store/phrases'
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus'
import { View } from 'react-native'
import { useApp } from '../../store/useApp'
import { Card } from '../../ui/Card'
import { Chip } from '../../ui/Chip'
import { Row } from '../../ui/layout'
import { SECTION_ICONS } from '../../ui/SectionLabel'
import { Sheet } from '../../ui/sheets/Sheet'
import { showSnackbar } from '../../ui/Snackbar'
import { Text } from '../../ui/Text'

interface SentenceSheetProps {
  section: SectionKey
  text: string
  student: Student
  editContent: (edit: ContentEdit) => void
  close: () => void
}

/** Lists a section's sentences. One tap moves a sentence to another section or keeps it. */
export function SentenceSheet({ section, text, student, editContent, close }: SentenceSheetProps) {
  const { store, runtime } = useApp()
  const targets = SECTION_KEYS.filter((key) => key !== section)

  function moveToSection(sentence: string, target: SectionKey) {
    editContent((content) => moveSentence(content, sentence, section, target))
    close()
  }

  function keepPhrase(sentence: string) {
    const phrase = createPhrase(
      store.getNotebook(),
      { sentence, section, studentId: student.id },
      runtime,
    )
    store.update((notebook) => addPhrase(notebook, phrase))
    close()
    showSnackbar(wording.phrases.kept)
  }

  return (
    <Sheet title={SECTION_LABELS.en[section]} onDismiss={close}>
      <Text variant="caption" color="textMuted" isCentered>
        {wording.notes.sentenceHint}
      </Text>
      {splitSentences(text).map((sentence, index) => (
        <View key={index} role="group" aria-label={sentence}>
          <Card>
            <Text>{sentence}</Text>
            <Row isWrapping>
              {targets.map((target) => (
                <Chip
                  key={target}
                  icon={SECTION_ICONS[target]}
                  label={SECTION_LABELS.en[target]}
                  accessibilityLabel={wording.notes.formatMoveSentence(SECTION_LABELS.en[target])}
                  onPress={() => moveToSection(sentence, target)}
                />
              ))}
              <Chip
                icon={BookmarkPlus}
                label={wording.phrases.keep}
                onPress={() => keepPhrase(sentence)}
              />
            </Row>
          </Card>
        </View>
      ))}
    </Sheet>
  )
}
