/** Replaces speech recognition. Each take waits for the test to call `finish` or `fail`. */
export async function installScriptedTranscriber(page) {
  await page.addInitScript(() => {
    window.pendingTakes = []
    const transcriber = {
      isAvailable: async () => true,
      transcribe: () =>
        new Promise((resolve, reject) => window.pendingTakes.push({ resolve, reject })),
    }
    window.serviceOverrides = { ...window.serviceOverrides, transcriber }
  })

  async function settleOldestTake(method, value) {
    await page.waitForFunction(() => window.pendingTakes.length > 0)
    await page.evaluate(
      ([name, result]) => window.pendingTakes.shift()[name](result),
      [method, value],
    )
  }

  return {
    finish: (text) => settleOldestTake('resolve', text),
    fail: () => settleOldestTake('reject', new Error('Recognition failed')),
  }
}

/** Replaces the device AI with one that returns `output` once the test calls `finish`. */
export async function installScriptedRefiner(page) {
  await page.addInitScript(() => {
    const output = new Promise((resolve) => (window.finishRefining = resolve))
    const refiner = { isAvailable: async () => true, refine: () => output }
    window.serviceOverrides = { ...window.serviceOverrides, refiner }
  })
  return { finish: (output) => page.evaluate((value) => window.finishRefining(value), output) }
}

/** Lets `writeCount` more storage writes succeed, then fails them all until the next reload. */
export function limitStorageWrites(page, writeCount) {
  return page.evaluate((count) => {
    const isInstalled = 'remainingWriteCount' in window
    window.remainingWriteCount = count
    if (isInstalled) return
    for (const method of ['setItem', 'removeItem']) {
      const original = Storage.prototype[method]
      Storage.prototype[method] = function (...args) {
        if (window.remainingWriteCount-- <= 0) {
          throw new DOMException('Storage is full', 'QuotaExceededError')
        }
        original.apply(this, args)
      }
    }
  }, writeCount)
}
