import type { Exporter } from '@saywell/core/ports/files'
import { createElement } from './createElement'
import { showDialog } from './showDialog'

const downloadUrls: string[] = []

export const browserExporter: Exporter = {
  sharePdf({ fileName, html }) {
    const frame = createElement('iframe', { title: fileName, srcdoc: html })
    const printButton = createElement(
      'button',
      { onclick: () => frame.contentWindow?.print() },
      'Print or save as PDF',
    )
    return showDialog(fileName, frame, printButton)
  },

  async shareFile({ fileName, mimeType, bytes }) {
    const href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }))
    downloadUrls.push(href)
    createElement('a', { href, download: fileName }).click()
  },

  shareText: (text) => showDialog('Share', createElement('pre', {}, text)),

  async deleteCachedExports() {
    for (const url of downloadUrls.splice(0)) URL.revokeObjectURL(url)
  },
}
