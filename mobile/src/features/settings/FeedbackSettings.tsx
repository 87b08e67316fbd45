import { wording } from '@saywell/core/data/wording'
import { MAX_LENGTH } from '@saywell/core/domain/limits'
import { PAPER_SIZES, type Settings } from '@saywell/core/domain/settings'
import { updateSettings } from '@saywell/core/store/settings'
import FileText from 'lucide-react-native/icons/file-text'
import Languages from 'lucide-react-native/icons/languages'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import { LANGUAGE_OPTIONS, TONE_OPTIONS } from '../../app/options'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { SelectRow } from '../../ui/selectors'
import { TextField } from '../../ui/TextField'
import { getDevicePaperSize } from '../printing/sharePdf'

const text = wording.settings
const PAPER_OPTIONS = PAPER_SIZES.map((value) => ({ value, label: text.paperSizes[value] }))

export function FeedbackSettings() {
  const { store } = useApp()
  const { settings } = useNotebook()
  const changeSettings = (patch: Partial<Settings>) =>
    store.update((notebook) => updateSettings(notebook, patch))
  return (
    <>
      <TextField
        label={text.teacherName}
        value={settings.teacherName}
        onChangeText={(teacherName) => changeSettings({ teacherName })}
        maxLength={MAX_LENGTH.teacherName}
        autoCapitalize="words"
      />
      <Group label={text.feedback} footnote={text.exportLanguageHint}>
        <RowCard>
          <SelectRow
            icon={MessageCircle}
            label={text.defaultTone}
            options={TONE_OPTIONS}
            value={settings.defaultTone}
            onChange={(defaultTone) => changeSettings({ defaultTone })}
          />
          <SelectRow
            icon={Languages}
            label={text.exportLanguage}
            options={LANGUAGE_OPTIONS}
            value={settings.exportLanguage}
            onChange={(exportLanguage) => changeSettings({ exportLanguage })}
          />
          <SelectRow
            icon={FileText}
            label={text.paperSize}
            options={PAPER_OPTIONS}
            value={getDevicePaperSize(settings)}
            onChange={(paperSize) => changeSettings({ paperSize })}
          />
        </RowCard>
      </Group>
    </>
  )
}
