import type { ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { SPACING } from '../app/theme'
import { Column } from './layout'
import { Text } from './Text'

interface GroupProps {
  label: string
  footnote?: string
  children?: ReactNode
}

export function Group({ label, footnote, children }: GroupProps) {
  return (
    <Column>
      <Text role="heading" variant="overline" color="textMuted" style={styles.text}>
        {label}
      </Text>
      {children}
      {footnote !== undefined && (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {footnote}
        </Text>
      )}
    </Column>
  )
}

const styles = StyleSheet.create({ text: { paddingHorizontal: SPACING.xs } })
