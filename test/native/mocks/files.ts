import { randomUUID } from 'node:crypto'
import { jest } from '@jest/globals'
import { Directory, File, Paths } from 'expo-file-system'

// jest-expo backs expo-file-system with memory. This module adds the app's container to it.
let container

function createContainer() {
  container = new Directory(`file:///mock/document/${randomUUID()}`)
  for (const name of ['document', 'cache']) {
    const { uri } = new Directory(container, name)
    new Directory(uri).create({ intermediates: true })
    jest.spyOn(Paths, name, 'get').mockImplementation(() => new Directory(uri))
  }
}

export const resetFiles = createContainer

export function listFiles(directory = container) {
  return directory.list().flatMap((entry) => (entry instanceof File ? entry : listFiles(entry)))
}

export function writeFile(file, content) {
  file.create({ intermediates: true, overwrite: true })
  file.write(content)
}

/** Moves every file to a container with a new path, as an iOS update does. */
export function relocateContainer() {
  const files = listFiles()
  const previousName = container.name
  createContainer()
  for (const file of files) {
    writeFile(new File(file.uri.replace(previousName, container.name)), file.bytesSync())
    file.delete()
  }
}
