import { Column } from './layout'
import { Text } from './Text'
import { TextInput, type TextInputProps } from './TextInput'
import { useAnnouncement } from './useAnnouncement'

export interface TextFieldProps extends TextInputProps {
  hint?: string
  error?: string
}

export function TextField({ hint, error, ...props }: TextFieldProps) {
  const isInvalid = error !== undefined
  const message = error ?? hint
  useAnnouncement(error)
  return (
    <Column gap="xs">
      <Text variant="label">{props.label}</Text>
      <TextInput {...props} isInvalid={isInvalid} accessibilityHint={message} />
      {message !== undefined && (
        <Text
          role={isInvalid ? 'alert' : undefined}
          variant="caption"
          color={isInvalid ? 'danger' : 'textMuted'}
        >
          {message}
        </Text>
      )}
    </Column>
  )
}
