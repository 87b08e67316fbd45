import { FlashList } from '@shopify/flash-list'
import type { ReactElement, ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { CONTENT_COLUMN, SPACING } from '../app/theme'
import { CardSegment } from './Card'
import { SCROLL_END_PADDING } from './Screen'

/** FlashList would otherwise scroll a newly inserted first row out of view. */
const KEEP_SCROLL_OFFSET = { disabled: true }

interface CardListProps<Item> {
  items: readonly Item[]
  getKey: (item: Item) => string
  renderItem: (item: Item) => ReactNode
  header?: ReactNode
  emptyState?: ReactElement
  onEndReached?: () => void
}

/** A virtualized list of rows drawn as one card. It is the whole body of a `Screen`. */
export function CardList<Item>({
  items,
  getKey,
  renderItem,
  header,
  emptyState,
  onEndReached,
}: CardListProps<Item>) {
  return (
    <View style={styles.column}>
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
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  column: { ...CONTENT_COLUMN, flex: 1 },
  content: { padding: SPACING.lg, paddingBottom: SCROLL_END_PADDING },
  header: { gap: SPACING.lg, paddingBottom: SPACING.sm },
})
