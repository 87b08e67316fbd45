/** A StateContainer without subscribers. */
export function createStateContainer(initialState) {
  let state = initialState
  return {
    getState: () => state,
    setState(partialState) {
      state = { ...state, ...partialState }
    },
  }
}
