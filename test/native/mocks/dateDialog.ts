/** Android's date dialog. `timestamp` is the selected day, and `close` is set while it is open. */
export const dateDialog = { timestamp: undefined, close: undefined }

export default {
  open({ value }) {
    dateDialog.timestamp = value
    return new Promise((resolve) => {
      // A call while the dialog is open only resets its selection, and never settles.
      dateDialog.close ??= (action) => {
        dateDialog.close = undefined
        resolve({ action, timestamp: dateDialog.timestamp, utcOffset: 0 })
      }
    })
  },
  dismiss: async () => dateDialog.close?.('dismissedAction'),
}
