import { wording } from '@saywell/core/data/wording'
import { listActiveClasses } from '@saywell/core/logic/queries'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { AfterFirstPaint } from '../../ui/AfterFirstPaint'
import { RowCard } from '../../ui/Card'
import { Group } from '../../ui/Group'
import { TabScreen } from '../../ui/TabScreen'
import { NoClassesState } from '../classes/NoClassesState'
import { CoverageRow } from '../coverage/CoverageRow'
import { NoNotesState } from '../notes/NoNotesState'
import { NoteSummaryRow } from '../notes/NoteSummaryRow'
import { DashboardBanners } from './DashboardBanners'

const RECENT_NOTE_COUNT = 10
const todayFormat = new Intl.DateTimeFormat(undefined, {
  weekday: 'long',
  day: 'numeric',
  month: 'long',
})

export function DashboardScreen() {
  const notebook = useNotebook()
  const now = useNow()
  const classes = listActiveClasses(notebook)
  const recentNotes = notebook.notes.slice(0, RECENT_NOTE_COUNT)

  return (
    <TabScreen title={wording.dashboard.title} subtitle={todayFormat.format(now)}>
      <DashboardBanners />
      {classes.length === 0 ? (
        <NoClassesState />
      ) : (
        <Group label={wording.coverage.title}>
          <RowCard>
            {classes.map(({ id, name }) => (
              <CoverageRow key={id} classId={id} title={name} />
            ))}
          </RowCard>
        </Group>
      )}
      {classes.length > 0 && recentNotes.length === 0 && <NoNotesState />}
      {recentNotes.length > 0 && (
        <AfterFirstPaint>
          <Group label={wording.dashboard.recentNotes}>
            <RowCard>
              {recentNotes.map((note) => (
                <NoteSummaryRow key={note.id} notebook={notebook} note={note} now={now} />
              ))}
            </RowCard>
          </Group>
        </AfterFirstPaint>
      )}
    </TabScreen>
  )
}
