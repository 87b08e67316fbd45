export type ProFeature = 'rosterImport' | 'qrExport' | 'publishing'
export type PlanLimit = ProFeature | 'classCount' | 'studentCount' | 'readOnlyClass'

export class PlanLimitError extends Error {
  constructor(readonly limit: PlanLimit) {
    super(`The free plan does not allow this operation: ${limit}`)
  }
}

export class OfflineError extends Error {
  constructor(options?: ErrorOptions) {
    super('The network is unreachable', options)
  }
}

export class StorageWriteError extends Error {
  constructor(options?: ErrorOptions) {
    super('Writing the notebook to storage failed', options)
  }
}

export class FileTooLargeError extends Error {
  constructor(byteCount: number, maxByteCount: number) {
    super(`File size ${byteCount} exceeds maxByteCount ${maxByteCount}`)
  }
}
