import type { ReactElement, ReactNode } from 'react'
import { FlatList, type ScrollViewProps, StyleSheet, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { CONTENT_COLUMN, SPACING } from '../app/theme'
import { AfterFirstPaint } from './AfterFirstPaint'
import { CardSegment } from './Card'
import { SCROLL_END_PADDING } from './Screen'

/** A footer of one row of buttons, plus a line of text. */
const CARET_OFFSET = 120
/** Rows stay mounted within this many screen heights. */
const WINDOW_SIZE = 5

function renderCaretScrollView(props: ScrollViewProps) {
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
    <AfterFirstPaint>
      <FlatList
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
        windowSize={WINDOW_SIZE}
        renderScrollComponent={hasTextInputs ? renderCaretScrollView : undefined}
        // Android would otherwise detach a focused input that the keyboard pushes out of view.
        removeClippedSubviews={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </AfterFirstPaint>
  )
}

const styles = StyleSheet.create({
  content: { ...CONTENT_COLUMN, padding: SPACING.lg, paddingBottom: SCROLL_END_PADDING },
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
})
