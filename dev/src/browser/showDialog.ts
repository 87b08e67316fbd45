import { createElement } from './createElement'

/** Stands in for a system sheet. Resolves when the dialog closes. */
export function showDialog(title: string, ...content: (Node | string)[]): Promise<void> {
  const closeForm = createElement(
    'form',
    { method: 'dialog' },
    createElement('button', {}, 'Close'),
  )
  const dialog = createElement(
    'dialog',
    { ariaLabel: title },
    createElement('h2', {}, title),
    ...content,
    closeForm,
  )
  document.body.append(dialog)
  dialog.showModal()
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove()
      resolve()
    }
  })
}
