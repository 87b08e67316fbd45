export const rosterImport = {}
