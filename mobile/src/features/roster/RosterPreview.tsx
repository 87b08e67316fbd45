import { wording } from '@saywell/core/data/wording'
import { listStudents } from '@saywell/core/logic/queries'
import { detectLayout } from '@saywell/core/logic/roster/detectLayout'
import { extractStudents } from '@saywell/core/logic/roster/extractStudents'
import { planImport } from '@saywell/core/logic/roster/planImport'
import type { RosterTable, RowFilter } from '@saywell/core/logic/roster/types'
import { importRoster } from '@saywell/core/store/importRoster'
import { countBy, xor } from 'es-toolkit'
import { useMemo, useState } from 'react'
import { useStackNavigation } from '../../app/routes'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { CardList } from '../../ui/CardList'
import { Group } from '../../ui/Group'
import type { HeaderProps } from '../../ui/Header'
import { Row } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { runWithProgress } from '../../ui/sheets/runWithProgress'
import { showSnackbar } from '../../ui/Snackbar'
import { RosterOptions } from './RosterOptions'
import { ErrorRow, StudentRow } from './rosterRows'

const text = wording.rosterImport

interface RosterPreviewProps {
  header: HeaderProps
  classId: string
  table: RosterTable
  onPickAnother: () => void
}

export function RosterPreview({ header, classId, table, onPickAnother }: RosterPreviewProps) {
  const app = useApp()
  const navigation = useStackNavigation()
  const [classStudents] = useState(() => listStudents(app.store.getNotebook(), classId))
  const [layout, setLayout] = useState(() => detectLayout(table))
  const [filter, setFilter] = useState<RowFilter>()
  const [excludedLines, setExcludedLines] = useState<number[]>([])

  const { rows, errors, problem } = useMemo(() => {
    const result = extractStudents(table, layout, filter)
    if ('problem' in result) return { rows: [], errors: [], problem: result.problem }
    return { rows: planImport(result.students, classStudents), errors: result.errors }
  }, [table, layout, filter, classStudents])
  const selectedRows = rows.filter(({ line }) => !excludedLines.includes(line))
  const changeCount = selectedRows.filter(({ status }) => status !== 'unchanged').length

  const importAction = useAction(async () => {
    const { addedCount, updatedCount } = await runWithProgress(text.saving, () =>
      importRoster(app, classId, selectedRows),
    )
    navigation.goBack()
    showSnackbar(text.formatResult(addedCount, updatedCount))
  })

  return (
    <Screen
      {...header}
      isScrollable={false}
      footer={
        <Row>
          <Button variant="secondary" label={text.pickAnother} onPress={onPickAnother} />
          <Button
            label={text.formatSave(changeCount)}
            isDisabled={changeCount === 0}
            onPress={importAction.run}
            isFlexible
          />
        </Row>
      }
    >
      <CardList
        items={[...errors, ...rows]}
        getKey={({ line }) => String(line)}
        renderItem={(item) =>
          'code' in item ? (
            <ErrorRow error={item} />
          ) : (
            <StudentRow
              row={item}
              isChecked={!excludedLines.includes(item.line)}
              onToggle={() => setExcludedLines(xor(excludedLines, [item.line]))}
            />
          )
        }
        header={
          <>
            {problem && <Banner isError message={text.formatProblem(problem)} />}
            <RosterOptions
              table={table}
              layout={layout}
              filter={filter}
              isInitiallyExpanded={problem !== undefined}
              onLayoutChange={setLayout}
              onFilterChange={setFilter}
            />
            {!problem && (
              <Group
                label={text.formatSummary(
                  countBy(selectedRows, ({ status }) => status),
                  errors.length,
                )}
              />
            )}
          </>
        }
      />
    </Screen>
  )
}
