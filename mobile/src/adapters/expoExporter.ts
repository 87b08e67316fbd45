import type { Exporter } from '@saywell/core/ports/files'
import { Directory, File, Paths } from 'expo-file-system'
import { printToFileAsync } from 'expo-print'
import { shareAsync } from 'expo-sharing'
import { Share } from 'react-native'
import { deleteDirectory, ensureDirectory } from './directories'
import { expoRuntime } from './expoRuntime'

const NO_MARGINS = { top: 0, right: 0, bottom: 0, left: 0 }

const getExportDirectory = () => new Directory(Paths.cache, 'exports')

/**
 * The receiving app may read the file after the share sheet closes, so each export gets its own
 * directory and is never overwritten by a later one with the same name.
 */
function createExportFile(fileName: string): File {
  return new File(
    ensureDirectory(new Directory(getExportDirectory(), expoRuntime.createId())),
    fileName,
  )
}

export const expoExporter: Exporter = {
  async sharePdf({ html, pageSize, fileName }) {
    // Without textZoom, Android applies the system font scale and text overflows the labels.
    const { uri } = await printToFileAsync({
      html,
      ...pageSize,
      margins: NO_MARGINS,
      textZoom: 100,
    })
    const file = createExportFile(fileName)
    await new File(uri).move(file)
    await shareAsync(file.uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' })
  },

  async shareFile({ bytes, fileName, mimeType }) {
    const file = createExportFile(fileName)
    file.create()
    file.write(bytes)
    await shareAsync(file.uri, { mimeType })
  },

  async shareText(message) {
    await Share.share({ message })
  },

  async deleteCachedExports() {
    deleteDirectory(getExportDirectory())
    // These hold a file only if the app was killed during an export or import.
    deleteDirectory(new Directory(Paths.cache, 'Print'))
    deleteDirectory(new Directory(Paths.cache, 'DocumentPicker'))
  },
}
