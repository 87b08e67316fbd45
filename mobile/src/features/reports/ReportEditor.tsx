import { wording } from '@saywell/core/data/wording'
import { buildReportSheets, formatReportText } from '@saywell/core/logic/documents/reportSheets'
import type { ReportComment, ReportOptions } from '@saywell/core/logic/report/draftReport'
import { getStudentLabel } from '@saywell/core/logic/studentLabels'
import { getById } from '@saywell/core/logic/records'
import { findReportEdit } from '@saywell/core/logic/report/findReportEdit'
import { setReportEdit } from '@saywell/core/store/students'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { copyText } from '../../app/copyText'
import { useAction } from '../../app/useAction'
import { useApp } from '../../store/useApp'
import { useNotebook } from '../../store/useNotebook'
import { Button } from '../../ui/Button'
import { CardList } from '../../ui/CardList'
import type { HeaderProps } from '../../ui/Header'
import { Row } from '../../ui/layout'
import { Screen } from '../../ui/Screen'
import { sharePdf } from '../printing/sharePdf'
import { ReportCommentField } from './ReportCommentField'

interface ReportEditorProps {
  header: HeaderProps
  options: ReportOptions
  drafts: ReportComment[]
  onChangeOptions: () => void
}

export function ReportEditor({ header, options, drafts, onChangeOptions }: ReportEditorProps) {
  const app = useApp()
  const notebook = useNotebook()
  const comments = drafts.map(({ studentId, text }) => {
    const edit = findReportEdit(getById(notebook.students, studentId), options.toDate)
    return { studentId, text: edit?.text ?? text, editedAt: edit?.editedAt }
  })
  const isEmpty = comments.every(({ text }) => text.trim() === '')

  function editComment(studentId: string, text: string | undefined) {
    const edit =
      text === undefined
        ? undefined
        : { text, toDate: options.toDate, editedAt: app.runtime.getTime() }
    app.store.update((current) => setReportEdit(current, studentId, edit))
  }

  const copyAction = useAction(() => copyText(formatReportText(notebook, comments)))
  const exportAction = useAction(() =>
    sharePdf(app, (current, paperSize) =>
      buildReportSheets(current, { ...options, comments, paperSize }),
    ),
  )

  return (
    <Screen
      {...header}
      isScrollable={false}
      actions={[
        { icon: SlidersHorizontal, label: wording.reports.changeOptions, onPress: onChangeOptions },
      ]}
      footer={
        <Row>
          <Button
            variant="secondary"
            label={wording.printing.copyText}
            isDisabled={isEmpty}
            onPress={copyAction.run}
            isFlexible
          />
          <Button
            label={wording.printing.exportPdf}
            isDisabled={isEmpty}
            onPress={exportAction.run}
            isFlexible
          />
        </Row>
      }
    >
      <CardList
        hasTextInputs
        items={comments}
        getKey={({ studentId }) => studentId}
        renderItem={({ studentId, ...comment }) => (
          <ReportCommentField
            {...comment}
            studentLabel={getStudentLabel(notebook, studentId)}
            characterLimit={options.characterLimit}
            onChange={(text) => editComment(studentId, text)}
          />
        )}
      />
    </Screen>
  )
}
