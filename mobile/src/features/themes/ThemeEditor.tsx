import { wording } from '@saywell/core/data/wording'
import { MAX_LENGTH } from '@saywell/core/domain/limits'
import { offerThemes } from '@saywell/core/logic/offerThemes'
import { addTheme, listEarlierThemes } from '@saywell/core/logic/themes'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useShallow } from 'zustand/react/shallow'
import { useApp } from '../../store/useApp'
import { Chip } from '../../ui/Chip'
import { Group } from '../../ui/Group'
import { Row } from '../../ui/layout'
import { TextInput } from '../../ui/TextInput'
import { type NoteEditorModel, useEditedContent } from '../editor/useNoteEditor'

export function ThemeEditor({ editor }: { editor: NoteEditorModel }) {
  const { editContent } = editor
  const themes = useEditedContent(editor, (content) => content.themes)
  const { store } = useApp()
  const [earlierThemes] = useState(() => listEarlierThemes(store.getNotebook()))
  // Typed text is stored as a tag on every keystroke, so that saving without Return keeps it.
  const [entry, setEntry] = useState<{ text: string; confirmedThemes: string[] }>()
  const typedText = entry?.text ?? ''
  const selectedThemes = entry?.confirmedThemes ?? themes
  const offeredThemes = useEditedContent(
    editor,
    useShallow(({ sections }) =>
      offerThemes({ sections, earlierThemes, selectedThemes, typedText }),
    ),
  )

  function changeText(text: string) {
    setEntry({ text, confirmedThemes: selectedThemes })
    editContent((content) => ({ ...content, themes: addTheme(selectedThemes, text) }))
  }

  function confirmThemes(confirmedThemes: string[]) {
    setEntry(undefined)
    editContent((content) => ({ ...content, themes: confirmedThemes }))
  }

  return (
    <Group label={wording.themes.title}>
      <Row isWrapping>
        {selectedThemes.map((theme) => (
          <Chip
            key={theme}
            label={theme}
            accessibilityLabel={wording.themes.formatRemove(theme)}
            trailingIcon={X}
            isSelected
            onPress={() => confirmThemes(themes.filter((other) => other !== theme))}
          />
        ))}
        {offeredThemes.map((theme) => (
          <Chip
            key={theme}
            label={theme}
            accessibilityLabel={wording.themes.formatAdd(theme)}
            icon={Plus}
            onPress={() => confirmThemes(addTheme(selectedThemes, theme))}
          />
        ))}
      </Row>
      <TextInput
        label={wording.themes.add}
        placeholder={wording.themes.add}
        value={typedText}
        onChangeText={changeText}
        onSubmitEditing={() => setEntry(undefined)}
        submitBehavior="submit"
        enterKeyHint="done"
        autoCapitalize="none"
        maxLength={MAX_LENGTH.theme}
      />
    </Group>
  )
}
