import type { Directory } from 'expo-file-system'

export function deleteDirectory(directory: Directory): void {
  if (directory.exists) directory.delete()
}

export function ensureDirectory(directory: Directory): Directory {
  directory.create({ intermediates: true, idempotent: true })
  return directory
}
