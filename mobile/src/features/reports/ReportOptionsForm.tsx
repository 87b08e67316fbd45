import { zodResolver } from '@hookform/resolvers/zod'
import { wording } from '@saywell/core/data/wording'
import { reportFormSchema } from '@saywell/core/logic/forms'
import type { ReportOptions } from '@saywell/core/logic/report/draftReport'
import { Controller, useForm } from 'react-hook-form'
import { useAction } from '../../app/useAction'
import { Banner } from '../../ui/Banner'
import { Button } from '../../ui/Button'
import { RowCard } from '../../ui/Card'
import { DateRow } from '../../ui/DateRow'
import { FormTextField } from '../../ui/FormTextField'
import type { HeaderProps } from '../../ui/Header'
import { Screen } from '../../ui/Screen'

const text = wording.reports

interface ReportOptionsFormProps {
  header: HeaderProps
  options: ReportOptions
  onSubmit: (options: ReportOptions) => Promise<void>
}

export function ReportOptionsForm({ header, options, onSubmit }: ReportOptionsFormProps) {
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(reportFormSchema),
    defaultValues: { ...options, characterLimit: String(options.characterLimit) },
  })
  const submitAction = useAction(() => handleSubmit(onSubmit)())
  const rangeError = formState.errors.toDate?.message

  return (
    <Screen {...header} footer={<Button label={text.create} onPress={submitAction.run} />}>
      <Banner message={text.explanation} />
      <RowCard>
        {(['fromDate', 'toDate'] as const).map((name) => (
          <Controller
            key={name}
            control={control}
            name={name}
            rules={{ deps: 'toDate' }}
            render={({ field }) => (
              <DateRow label={text[name]} value={field.value} onChange={field.onChange} />
            )}
          />
        ))}
      </RowCard>
      {rangeError !== undefined && <Banner isError message={rangeError} />}
      <FormTextField
        control={control}
        name="characterLimit"
        label={text.characterLimit}
        inputMode="numeric"
      />
    </Screen>
  )
}
