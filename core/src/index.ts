// The two text readers, for scoring outside the app. The app imports every module by its path.
export { readRoster } from './logic/roster/readRoster'
export { routeTranscript } from './logic/structuring/routeTranscript'
