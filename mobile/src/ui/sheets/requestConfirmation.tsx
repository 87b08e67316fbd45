import { wording } from '@saywell/core/data/wording'
import { toComparisonKey } from '@saywell/core/logic/normalizeText'
import { useState } from 'react'
import { Button } from '../Button'
import { Text } from '../Text'
import { TextField } from '../TextField'
import { Sheet } from './Sheet'
import { openSheet } from './SheetHost'

export interface Confirmation {
  title: string
  message: string
  confirmLabel: string
  dismissLabel?: string
  isDestructive?: boolean
  /** Must be typed before confirming. Case and spacing are ignored. */
  requiredText?: string
}

function ConfirmationSheet({
  title,
  message,
  confirmLabel,
  dismissLabel,
  isDestructive,
  requiredText,
  close,
}: Confirmation & { close: (isConfirmed?: boolean) => void }) {
  const [typedText, setTypedText] = useState('')
  return (
    <Sheet title={title} dismissLabel={dismissLabel} onDismiss={close}>
      <Text>{message}</Text>
      {requiredText !== undefined && (
        <TextField
          label={wording.common.formatTypeToConfirm(requiredText)}
          value={typedText}
          onChangeText={setTypedText}
          autoCapitalize="none"
          autoCorrect={false}
        />
      )}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        isDisabled={toComparisonKey(typedText) !== toComparisonKey(requiredText ?? '')}
        onPress={() => close(true)}
      />
    </Sheet>
  )
}

export async function requestConfirmation(confirmation: Confirmation): Promise<boolean> {
  const isConfirmed = await openSheet<boolean>((close) => (
    <ConfirmationSheet {...confirmation} close={close} />
  ))
  return isConfirmed ?? false
}

/** Uses `actionLabel` as both the title and the red button. */
export function confirmDestructiveAction(
  actionLabel: string,
  message: string,
  requiredText?: string,
): Promise<boolean> {
  return requestConfirmation({
    title: actionLabel,
    confirmLabel: actionLabel,
    message,
    requiredText,
    isDestructive: true,
  })
}
