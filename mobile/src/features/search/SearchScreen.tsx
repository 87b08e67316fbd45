import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs'
import { wording } from '@saywell/core/data/wording'
import SearchX from 'lucide-react-native/icons/search-x'
import { useState } from 'react'
import { StyleSheet, View } from 'react-native'
import type { TabParams } from '../../app/routes'
import { CONTENT_COLUMN, SPACING } from '../../app/theme'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { CardList } from '../../ui/CardList'
import { EmptyState } from '../../ui/EmptyState'
import { TabScreen } from '../../ui/TabScreen'
import { TextInput } from '../../ui/TextInput'
import { NoNotesState } from '../notes/NoNotesState'
import { NoteSummaryRow } from '../notes/NoteSummaryRow'
import { SearchFilters } from './SearchFilters'
import { useNoteSearch } from './useNoteSearch'

export function SearchScreen({ route, navigation }: BottomTabScreenProps<TabParams, 'Notes'>) {
  const notebook = useNotebook()
  const now = useNow()
  const filters = route.params ?? {}
  const [text, setText] = useState('')
  const { matches, loadMore } = useNoteSearch(notebook, { ...filters, text })

  function clearSearch() {
    setText('')
    navigation.replaceParams({})
  }

  const emptyState =
    notebook.notes.length === 0 ? (
      <NoNotesState />
    ) : (
      <EmptyState
        icon={SearchX}
        title={wording.search.noResultsTitle}
        hint={wording.search.noResultsHint}
        action={{ label: wording.search.clear, onPress: clearSearch }}
      />
    )

  return (
    <TabScreen
      title={wording.search.title}
      subtitle={wording.search.formatNoteCount(notebook.notes.length)}
      isScrollable={false}
    >
      <View style={styles.searchBar}>
        <TextInput
          label={wording.search.field}
          placeholder={wording.search.placeholder}
          value={text}
          onChangeText={setText}
          enterKeyHint="search"
          clearButtonMode="while-editing"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <SearchFilters
          notebook={notebook}
          filters={filters}
          onChange={(value) => navigation.replaceParams(value)}
        />
      </View>
      {matches && (
        <CardList
          items={matches}
          getKey={({ id }) => id}
          renderItem={(note) => <NoteSummaryRow notebook={notebook} note={note} now={now} />}
          emptyState={emptyState}
          onEndReached={loadMore}
        />
      )}
    </TabScreen>
  )
}

const styles = StyleSheet.create({
  searchBar: {
    ...CONTENT_COLUMN,
    gap: SPACING.xs,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.lg,
  },
})
