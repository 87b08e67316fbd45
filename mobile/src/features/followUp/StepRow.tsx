import { wording } from '@saywell/core/data/wording'
import type { Note } from '@saywell/core/domain/note'
import { setNextStepMet } from '@saywell/core/store/notes'
import Check from 'lucide-react-native/icons/check'
import { memo } from 'react'
import { StyleSheet, View } from 'react-native'
import { SPACING } from '../../app/theme'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { Chip } from '../../ui/Chip'
import { Column } from '../../ui/layout'
import { Text } from '../../ui/Text'

interface StepRowProps {
  note: Note
  caption: string
  /** The small form that sits above the Note editor's fields. */
  isCompact?: boolean
}

/** A note's next step, with a toggle that marks it met. */
export const StepRow = memo(function StepRow({ note, caption, isCompact }: StepRowProps) {
  const { store, runtime } = useApp()
  const isMet = note.nextStepMetAt !== undefined
  const toggleMet = useAction(() =>
    store.commit((notebook) => setNextStepMet(notebook, note.id, !isMet, runtime.getTime())),
  )
  return (
    <View style={[styles.row, !isCompact && styles.padded]}>
      <Column gap="none" isFlexible>
        <Text variant="badge" color="nextSteps">
          {caption}
        </Text>
        <Text variant={isCompact ? 'caption' : 'body'} numberOfLines={isCompact ? 2 : undefined}>
          {note.content.sections.nextSteps}
        </Text>
      </Column>
      <Chip
        role="checkbox"
        label={isMet ? wording.students.met : wording.students.markMet}
        icon={isMet ? Check : undefined}
        isSelected={isMet}
        onPress={toggleMet.run}
      />
    </View>
  )
})

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md, paddingLeft: SPACING.xs },
  padded: { paddingLeft: SPACING.lg, paddingRight: SPACING.md, paddingVertical: SPACING.md },
})
