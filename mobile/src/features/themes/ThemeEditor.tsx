import { wording } from '@saywell/core/data/wording'
import { MAX_LENGTH } from '@saywell/core/domain/limits'
import type { Sections } from '@saywell/core/domain/sections'
import { offerThemes } from '@saywell/core/logic/offerThemes'
import { addTheme, listEarlierThemes } from '@saywell/core/logic/themes'
import type { ContentEdit } from '@saywell/core/store/notes'
import Plus from 'lucide-react-native/icons/plus'
import X from 'lucide-react-native/icons/x'
import { memo, useState } from 'react'
import { useApp } from '../../store/useApp'
import { Chip } from '../../ui/Chip'
import { Group } from '../../ui/Group'
import { Row } from '../../ui/layout'
import { TextInput } from '../../ui/TextInput'

interface ThemeEditorProps {
  themes: string[]
  sections: Sections
  editContent: (edit: ContentEdit) => void
}

export const ThemeEditor = memo(function ThemeEditor({
  themes,
  sections,
  editContent,
}: ThemeEditorProps) {
  const { store } = useApp()
  const [earlierThemes] = useState(() => listEarlierThemes(store.getNotebook()))
  // Typed text is stored as a tag on every keystroke, so that saving without Return keeps it.
  const [entry, setEntry] = useState<{ text: string; confirmedThemes: string[] }>()
  const typedText = entry?.text ?? ''
  const selectedThemes = entry?.confirmedThemes ?? themes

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
        {offerThemes({ sections, earlierThemes, selectedThemes, typedText }).map((theme) => (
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
})
