import { wording } from '@saywell/core/data/wording'
import type { Student } from '@saywell/core/domain/student'
import { listStudents } from '@saywell/core/logic/queries'
import { findById } from '@saywell/core/logic/records'
import { getProfileStatus } from '@saywell/core/logic/sharing/status'
import type { PublishResult } from '@saywell/core/store/sharing/publish'
import { useState } from 'react'
import { getErrorMessage } from '../../app/getErrorMessage'
import type { RouteProps } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Button } from '../../ui/Button'
import { Screen } from '../../ui/Screen'
import { showSnackbar } from '../../ui/Snackbar'
import { StudentList } from '../students/StudentList'
import { publishWithProgress } from './publishWithProgress'
import { STATUS_BADGES } from './statusBadges'

const text = wording.sharing

function describeResult(result: PublishResult | undefined): string | undefined {
  if (!result || result.outcome === 'skipped') return undefined
  if (result.outcome !== 'done') return getErrorMessage(result.error)
  const { omittedNoteCount } = result.value
  return omittedNoteCount > 0 ? text.formatOmitted(omittedNoteCount) : undefined
}

export function ClassPublishingScreen({ route }: RouteProps<'ClassPublishing'>) {
  const { classId } = route.params
  const app = useApp()
  const notebook = useNotebook()
  const now = useNow()
  const [results, setResults] = useState<PublishResult[]>([])
  const students = listStudents(notebook, classId)
  const pendingStudents = students.filter(
    (student) => !student.share.isRevoked && getProfileStatus(notebook, student, now) !== 'shared',
  )

  const publishAction = useAction(async () => {
    const newResults = await publishWithProgress(app, pendingStudents)
    setResults(newResults)
    showSnackbar(
      text.formatPublishResult(
        newResults.filter(({ outcome }) => outcome === 'done').length,
        newResults.length,
      ),
    )
  })

  function getDetails(student: Student) {
    if (student.share.isRevoked) {
      return { badge: { label: text.revokedStatus }, subtitle: text.revokedHint }
    }
    return {
      badge: STATUS_BADGES[getProfileStatus(notebook, student, now)],
      subtitle: describeResult(results.find(({ studentId }) => studentId === student.id)),
    }
  }

  return (
    <Screen
      title={text.publishClass}
      subtitle={findById(notebook.classes, classId)?.name}
      isScrollable={false}
      footer={
        <Button
          label={
            pendingStudents.length > 0
              ? text.formatPublishCount(pendingStudents.length)
              : text.upToDate
          }
          isDisabled={pendingStudents.length === 0}
          onPress={publishAction.run}
        />
      }
    >
      <StudentList classId={classId} students={students} getDetails={getDetails} />
    </Screen>
  )
}
