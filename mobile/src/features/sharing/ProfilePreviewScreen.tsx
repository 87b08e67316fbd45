import { wording } from '@saywell/core/data/wording'
import type { SharedStep } from '@saywell/core/domain/sharedPayload'
import { formatCalendarDate } from '@saywell/core/logic/dates'
import { getById } from '@saywell/core/logic/records'
import { buildProfilePayload } from '@saywell/core/logic/sharing/payload'
import { compact } from 'es-toolkit'
import { StyleSheet, View } from 'react-native'
import type { RouteProps } from '../../app/routes'
import { SPACING } from '../../app/theme'
import { useNotebook } from '../../store/useNotebook'
import { useNow } from '../../store/useNow'
import { Banner } from '../../ui/Banner'
import { Card } from '../../ui/Card'
import { CardList } from '../../ui/CardList'
import { Group } from '../../ui/Group'
import { Column } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { Text } from '../../ui/Text'
import { SectionList } from '../notes/SectionList'
import { RecurringThemes } from '../themes/RecurringThemes'

function StepGroup({ label, steps }: { label: string; steps: SharedStep[] }) {
  if (steps.length === 0) return null
  return (
    <Group label={label}>
      <Card>
        {steps.map((step, index) => (
          <Text key={index}>{step.text}</Text>
        ))}
      </Card>
    </Group>
  )
}

/** Renders the payload that publishing would upload. */
export function ProfilePreviewScreen({ route }: RouteProps<'ProfilePreview'>) {
  const notebook = useNotebook()
  const payload = buildProfilePayload(
    notebook,
    getById(notebook.students, route.params.studentId),
    useNow(),
  )
  return (
    <Screen
      title={wording.sharing.preview}
      subtitle={wording.sharing.previewHint}
      isScrollable={false}
    >
      <CardList
        items={[...payload.notes.entries()]}
        getKey={([index]) => String(index)}
        renderItem={([, note]) => (
          <View accessible tabIndex={0} style={styles.note}>
            <Text variant="strong">
              {wording.common.joinDetails(formatCalendarDate(note.date), note.assignmentTitle)}
            </Text>
            <SectionList sections={note.sections} language={payload.language} />
          </View>
        )}
        emptyState={<Banner message={wording.sharing.previewEmpty} />}
        header={
          <>
            <Column gap="none">
              <Text variant="title">{payload.studentName}</Text>
              <Text color="textMuted">
                {wording.common.joinDetails(payload.className, payload.teacherName)}
              </Text>
            </Column>
            <StepGroup
              label={wording.students.currentStep}
              steps={compact([payload.currentStep])}
            />
            <StepGroup label={wording.students.metSteps} steps={payload.metSteps} />
            <RecurringThemes themes={payload.themes} />
            {payload.omittedNoteCount > 0 && (
              <Banner message={wording.sharing.formatOmitted(payload.omittedNoteCount)} />
            )}
            <Group label={wording.students.timeline} />
          </>
        }
      />
    </Screen>
  )
}

const styles = StyleSheet.create({ note: { gap: SPACING.md, padding: SPACING.lg } })
