import { wording } from '@saywell/core/data/wording'
import { StyleSheet, View } from 'react-native'
import { useStore } from 'zustand'
import { CONTENT_COLUMN, SPACING } from '../app/theme'
import { useApp } from '../store/useApp'
import { Banner } from './Banner'

export function SaveFailureBanner() {
  const { notebookState, store } = useApp()
  const hasSaveFailed = useStore(notebookState, (state) => state.hasSaveFailed)
  if (!hasSaveFailed) return null
  return (
    <View style={styles.container}>
      <Banner
        isError
        message={wording.storage.autosaveFailed}
        action={{ label: wording.common.retry, onPress: () => void store.flush() }}
      />
    </View>
  )
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
})
