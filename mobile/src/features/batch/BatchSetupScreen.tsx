import { wording } from '@saywell/core/data/wording'
import { isAwaitingFeedback } from '@saywell/core/logic/coverage'
import { listActiveClasses, listStudents } from '@saywell/core/logic/queries'
import { getById } from '@saywell/core/logic/records'
import { createBatch, startBatch } from '@saywell/core/store/batch'
import { union } from 'es-toolkit'
import ClipboardList from 'lucide-react-native/icons/clipboard-list'
import MessageCircle from 'lucide-react-native/icons/message-circle'
import Users from 'lucide-react-native/icons/users'
import { useState } from 'react'
import {
  listAssignmentOptions,
  prependUnsetOption,
  toClassOption,
  TONE_OPTIONS,
} from '../../app/options'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { Screen } from '../../ui/Screen'
import { SelectRow } from '../../ui/selectors'
import { SwitchRow } from '../../ui/SwitchRow'
import { Text } from '../../ui/Text'

const text = wording.batch

export function BatchSetupScreen({ route, navigation }: RouteProps<'BatchSetup'>) {
  const { store, runtime } = useApp()
  const notebook = useNotebook()
  const now = useNow()
  const [scope, setScope] = useState(route.params)
  const [tone, setTone] = useState(notebook.settings.defaultTone)
  const [isOnlyAwaiting, setIsOnlyAwaiting] = useState(false)
  const { classId, assignmentId } = scope
  const classes = union(listActiveClasses(notebook), [getById(notebook.classes, classId)])

  const studentIds = listStudents(notebook, classId)
    .map(({ id }) => id)
    .filter((id) => scope.studentIds?.includes(id) ?? true)
    .filter((id) => !isOnlyAwaiting || isAwaitingFeedback(notebook, id, assignmentId, now))

  const startAction = useAction(async () => {
    const batch = createBatch({ classId, assignmentId, tone }, studentIds, runtime)
    await store.commit((current) => startBatch(current, batch, runtime.getTime()))
    navigation.replace('Batch')
  })

  return (
    <Screen
      title={text.title}
      subtitle={text.wholeClassHint}
      footer={
        <>
          <Text variant="caption" color="textMuted" isCentered>
            {studentIds.length > 0 ? text.formatSize(studentIds.length) : text.nobodyAwaiting}
          </Text>
          <Button
            label={text.start}
            isDisabled={studentIds.length === 0}
            onPress={startAction.run}
          />
        </>
      }
    >
      {notebook.batch && !startAction.isRunning && (
        <Banner
          message={text.replacesUnfinished}
          action={{ label: text.resume, onPress: () => navigation.replace('Batch') }}
        />
      )}
      <RowCard>
        <SelectRow
          icon={Users}
          label={wording.classes.label}
          options={classes.map(toClassOption)}
          value={classId}
          onChange={(value) => setScope({ classId: value })}
        />
        <SelectRow
          icon={ClipboardList}
          label={wording.assignments.label}
          options={prependUnsetOption(
            wording.assignments.none,
            listAssignmentOptions(notebook, classId),
          )}
          value={assignmentId}
          onChange={(value) => setScope({ ...scope, assignmentId: value })}
        />
        <SelectRow
          icon={MessageCircle}
          label={wording.notes.tone}
          options={TONE_OPTIONS}
          value={tone}
          onChange={setTone}
        />
      </RowCard>
      <RowCard>
        <SwitchRow
          title={text.onlyAwaiting}
          subtitle={assignmentId ? text.awaitingAssignmentHint : text.awaitingRecentHint}
          value={isOnlyAwaiting}
          onChange={setIsOnlyAwaiting}
        />
      </RowCard>
    </Screen>
  )
}
