import type { BillingService } from '@saywell/core/ports/billingService'
import type { Cipher } from '@saywell/core/ports/cipher'
import type { Cloud } from '@saywell/core/ports/cloud'
import type { AudioStore, Exporter, FilePicker } from '@saywell/core/ports/files'
import type { KeyValueStore } from '@saywell/core/ports/keyValueStore'
import type { Network } from '@saywell/core/ports/network'
import type { Refiner } from '@saywell/core/ports/refiner'
import type { Runtime } from '@saywell/core/ports/runtime'
import type { Transcriber } from '@saywell/core/ports/transcriber'
import type { ComponentType } from 'react'

export interface DatePickerProps {
  label: string
  /** A calendar day as `YYYY-MM-DD`. */
  value: string
  onChange: (value: string) => void
  onClose: () => void
}

/** What an entry point passes to `createApp`. The app works without each optional service. */
export interface Services {
  storage: KeyValueStore
  runtime: Runtime
  cipher: Cipher
  network: Network
  audioStore: AudioStore
  exporter: Exporter
  filePicker: FilePicker
  /** Visible for as long as it is mounted. */
  DatePicker: ComponentType<DatePickerProps>
  openSystemSettings: () => Promise<void>
  cloud?: Cloud
  transcriber?: Transcriber
  refiner?: Refiner
  billing?: BillingService
}
