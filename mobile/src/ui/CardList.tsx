import { FlashList } from '@shopify/flash-list'
import { type ReactElement, type ReactNode, useDeferredValue } from 'react'
import { type ScrollViewProps, StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { CONTENT_COLUMN, SPACING } from '../app/theme'
import { AfterFirstPaint } from './AfterFirstPaint'
import { CardSegment } from './Card'
import { SCROLL_END_PADDING } from './Screen'

/** FlashList would otherwise scroll a newly inserted first row out of view. */
const KEEP_SCROLL_OFFSET = { disabled: true }

/** A footer of one row of buttons, plus a line of text. */
const CARET_OFFSET = 120

function CaretScrollView(props: ScrollViewProps) {
  return <KeyboardAwareScrollView {...props} bottomOffset={CARET_OFFSET} />
}

interface CardListProps<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  renderItem: (item: Item) => ReactNode
  header?: ReactNode
  emptyState?: ReactElement
  onEndReached?: () => void
  /** Keeps the caret of a focused row above the keyboard and the footer. */
  hasTextInputs?: boolean
}

/** A virtualized list of rows drawn as one card. It is the whole body of a `Screen`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  onEndReached,
  hasTextInputs,
}: CardListProps<Item>) {
  return (
    <View style={styles.column}>
      <AfterFirstPaint>
        <FlashList
          data={items}
          keyExtractor={getKey}
          renderItem={({ item, index }) => (
            <CardSegment index={index} count={items.length}>
              {renderItem(item)}
            </CardSegment>
          )}
          ListHeaderComponent={header ? <View style={styles.header}>{header}</View> : null}
          ListEmptyComponent={emptyState}
          onEndReached={onEndReached}
          renderScrollComponent={hasTextInputs ? CaretScrollView : undefined}
          maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        />
      </AfterFirstPaint>
    </View>
  )
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  content: { padding: SPACING.lg, paddingBottom: SCROLL_END_PADDING },
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
})
