/** The subset of a zustand store through which core publishes state to the UI. */
export interface StateContainer<State> {
  getState: () => State
  setState: (partialState: Partial<State>) => void
}
