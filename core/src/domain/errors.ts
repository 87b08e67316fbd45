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

export class EmptyFeedbackError extends Error {
  constructor(noteId: string) {
    super(`Note ${noteId} cannot be final: all of its feedback sections are blank`)
  }
}

export class NewerFormatError extends Error {
  constructor(version: number, supportedVersion: number) {
    super(`Format version ${version} is newer than the supported version ${supportedVersion}`)
  }
}

export class CloudUnavailableError extends Error {
  constructor() {
    super('No Cloud service is configured')
  }
}
