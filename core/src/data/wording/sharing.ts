export const account = {}
export const sharing = {}
