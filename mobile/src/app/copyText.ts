import { wording } from '@saywell/core/data/wording'
import { setStringAsync } from 'expo-clipboard'
import { showSnackbar } from '../ui/Snackbar'

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text)
  showSnackbar(wording.common.copied)
}
