import { wording } from '@saywell/core/data/wording'
import type { NoteContent } from '@saywell/core/domain/note'
import type { Tone } from '@saywell/core/domain/tone'
import { getWorkingContent, restoreSections } from '@saywell/core/logic/notes/content'
import Sparkles from 'lucide-react-native/icons/sparkles'
import { useState } from 'react'
import { ActivityIndicator, Keyboard } from 'react-native'
import { TONE_OPTIONS } from '../../app/options'
import { useColors } from '../../app/theme'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { Badge } from '../../ui/Badge'
import { Banner } from '../../ui/Banner'
import { Chip } from '../../ui/Chip'
import { Row } from '../../ui/layout'
import { SelectChip } from '../../ui/selectors'
import { showSnackbar } from '../../ui/Snackbar'
import { type NoteEditorModel, useEditedContent } from './useNoteEditor'

export function StructureBar({ editor }: { editor: NoteEditorModel }) {
  const colors = useColors()
  const { store, structurer } = useApp()
  const { noteId, selectNote, editContent } = editor
  const currentTone = useEditedContent(editor, (content) => content.tone)
  const engine = useEditedContent(editor, (content) => content.engine)
  const hasManualEdits = useEditedContent(editor, (content) => content.hasManualEdits)
  const [replacedContent, setReplacedContent] = useState<NoteContent>()

  const structureAction = useAction(async () => {
    const content = getWorkingContent(selectNote(store.getNotebook()))
    if (content.transcript.trim() === '') {
      showSnackbar(wording.notes.structureNeedsText)
      return
    }
    Keyboard.dismiss()
    if (content.hasManualEdits) setReplacedContent(content)
    await structurer.structureNote(noteId)
  })

  function changeTone(tone: Tone) {
    editContent((current) => ({ ...current, tone }))
    if (!hasManualEdits) void structurer.structureNote(noteId)
  }

  function undoStructuring(previous: NoteContent) {
    editContent((current) => restoreSections(current, previous))
    setReplacedContent(undefined)
    void structurer.structureChanges(noteId)
  }

  return (
    <>
      <Row isWrapping>
        <SelectChip
          label={wording.notes.tone}
          options={TONE_OPTIONS}
          value={currentTone}
          onChange={changeTone}
        />
        <Chip icon={Sparkles} label={wording.notes.structure} onPress={structureAction.run} />
        {structureAction.isRunning ? (
          <ActivityIndicator aria-label={wording.notes.structuring} color={colors.accent} />
        ) : (
          engine && <Badge label={wording.notes.engines[engine]} />
        )}
      </Row>
      {replacedContent && !hasManualEdits && (
        <Banner
          message={wording.notes.editsReplaced}
          action={{ label: wording.common.undo, onPress: () => undoStructuring(replacedContent) }}
        />
      )}
    </>
  )
}
