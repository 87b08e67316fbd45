import { wording } from '@saywell/core/data/wording'
import { formatShortDate } from '@saywell/core/logic/dates'
import Copy from 'lucide-react-native/icons/copy'
import { StyleSheet, View } from 'react-native'
import { copyText } from '../../app/copyText'
import { SPACING } from '../../app/theme'
import { useAction } from '../../app/useAction'
import { Banner } from '../../ui/Banner'
import { showSnackbar } from '../../ui/Snackbar'
import { IconButton } from '../../ui/IconButton'
import { Column, Row } from '../../ui/layout'
import { Text } from '../../ui/Text'
import { TextInput } from '../../ui/TextInput'

interface ReportCommentFieldProps {
  studentLabel: string
  text: string
  characterLimit: number
  /** Set if `text` is the teacher's edit instead of the generated draft. */
  editedAt?: number
  /** `undefined` returns to the generated draft. */
  onChange: (text: string | undefined) => void
}

export function ReportCommentField({
  studentLabel,
  text,
  characterLimit,
  editedAt,
  onChange,
}: ReportCommentFieldProps) {
  const copyAction = useAction(() => copyText(text))

  function discardEdit() {
    onChange(undefined)
    showSnackbar(wording.notes.editsReplaced, {
      label: wording.common.undo,
      onPress: () => onChange(text),
    })
  }

  return (
    <View style={styles.field}>
      <Row>
        <Column gap="none" isFlexible>
          <Text variant="strong">{studentLabel}</Text>
          <Text
            variant="caption"
            color={text.length > characterLimit ? 'danger' : 'textMuted'}
            isTabular
          >
            {wording.reports.formatLength(text.length, characterLimit)}
          </Text>
        </Column>
        <IconButton
          icon={Copy}
          label={wording.reports.formatCopy(studentLabel)}
          onPress={copyAction.run}
        />
      </Row>
      <TextInput
        label={wording.reports.formatComment(studentLabel)}
        placeholder={wording.reports.empty}
        value={text}
        onChangeText={onChange}
        multiline
      />
      {editedAt !== undefined && (
        <Banner
          message={wording.reports.formatEdited(formatShortDate(editedAt))}
          action={{ label: wording.reports.redraft, onPress: discardEdit }}
        />
      )}
    </View>
  )
}

const styles = StyleSheet.create({
  field: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
})
