import { wording } from '@saywell/core/data/wording'
import type { Phrase } from '@saywell/core/domain/phrase'
import type { SectionKey } from '@saywell/core/domain/sections'
import type { Student } from '@saywell/core/domain/student'
import { appendToSection } from '@saywell/core/logic/notes/content'
import { formatPhrase, rankPhrases } from '@saywell/core/logic/phrases'
import type { ContentEdit } from '@saywell/core/store/notes'
import { addPhrase, deletePhrase, recordPhraseUse } from '@saywell/core/store/phrases'
import Trash from 'lucide-react-native/icons/trash'
import { StyleSheet } from 'react-native'
import { SPACING } from '../../app/theme'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { RowCard } from '../../ui/Card'
import { IconButton } from '../../ui/IconButton'
import { Row } from '../../ui/layout'
import { Sheet } from '../../ui/sheets/Sheet'
import { showSnackbar } from '../../ui/Snackbar'
import { Text } from '../../ui/Text'
import { Touchable } from '../../ui/Touchable'

interface PhraseSheetProps {
  section: SectionKey
  student: Student
  editContent: (edit: ContentEdit) => void
  close: () => void
}

export function PhraseSheet({ section, student, editContent, close }: PhraseSheetProps) {
  const { store } = useApp()
  const phrases = rankPhrases(useNotebook().phrases, section)

  function insertPhrase(phrase: Phrase, sentence: string) {
    editContent((content) => appendToSection(content, section, sentence))
    store.update((notebook) => recordPhraseUse(notebook, phrase.id))
    close()
  }

  function removePhrase(phrase: Phrase) {
    store.update((notebook) => deletePhrase(notebook, phrase.id))
    close()
    showSnackbar(wording.phrases.deleted, {
      label: wording.common.undo,
      onPress: () => store.update((notebook) => addPhrase(notebook, phrase)),
    })
  }

  return (
    <Sheet title={wording.phrases.title} onDismiss={close}>
      <RowCard>
        {phrases.map((phrase) => {
          const sentence = formatPhrase(phrase, student.firstName)
          return (
            <Row key={phrase.id} gap="none">
              <Touchable
                label={sentence}
                onPress={() => insertPhrase(phrase, sentence)}
                style={styles.phrase}
              >
                <Text>{sentence}</Text>
              </Touchable>
              <IconButton
                icon={Trash}
                label={wording.phrases.formatDelete(sentence)}
                onPress={() => removePhrase(phrase)}
              />
            </Row>
          )
        })}
      </RowCard>
    </Sheet>
  )
}

const styles = StyleSheet.create({
  phrase: { flex: 1, paddingLeft: SPACING.lg, paddingVertical: SPACING.md },
})
