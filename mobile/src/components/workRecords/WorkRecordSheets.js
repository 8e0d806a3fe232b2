import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { confirmWorkRecord, deleteWorkRecord, saveWorkRecord } from '@/src/api/workRecords'
import { TextButton } from '@/src/components/common/Button'
import { Field, getInputFrameStyle } from '@/src/components/common/Field'
import { Column, layoutStyles } from '@/src/components/common/Layout'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Stepper } from '@/src/components/common/Stepper'
import { MutedText, Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import limits from '@/src/config/limits.json'
import { colors } from '@/src/config/theme'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { formatDate } from '@/src/utils/formatDates'
import { validateLength } from '@/src/utils/validation'

const USUAL_HOURS = 8
const HOUR_STEP = 0.5

function HoursField({ value, onChange }) {
  const { t } = useTranslation()
  const step = t('dates.minutes', { count: HOUR_STEP * 60 })

  function stepHours(direction) {
    onChange(Math.min(Math.max(value + direction * HOUR_STEP, HOUR_STEP), limits.MAX_WORK_HOURS))
  }

  return (
    <Field label={t('workRecord.hours')}>
      <View style={getInputFrameStyle({})}>
        <Text variant="title" aria-live="polite" style={layoutStyles.flexible}>
          {t('dates.hours', { count: value })}
        </Text>
        <Stepper
          decreaseLabel={t('common.decreaseBy', { step })}
          increaseLabel={t('common.increaseBy', { step })}
          onStep={stepHours}
        />
      </View>
    </Field>
  )
}

function RecordSummary({ record }) {
  const { t } = useTranslation()
  return (
    <Column gap="xs">
      <Text variant="strong">{formatDate(record.workDate)}</Text>
      <Text variant="hero">{t('dates.hours', { count: record.hours })}</Text>
      {record.note !== '' && <Text>{record.note}</Text>}
    </Column>
  )
}

export function EditWorkRecordSheet({ order, day, onClose }) {
  const { t } = useTranslation()
  const { workDate, record } = day
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false)
  const form = useForm(
    { workDate, hours: record?.hours ?? USUAL_HOURS, note: record?.note ?? '' },
    ({ note }) => ({ note: validateLength(note, limits.MAX_NOTE_LENGTH) }),
  )
  const saving = useSheetAction(
    () => saveWorkRecord(order.id, form.values),
    t('common.saved'),
    onClose,
  )
  const deleting = useSheetAction(
    () => deleteWorkRecord(order.id, workDate),
    t('workRecord.deleted'),
    onClose,
  )

  if (isConfirmingDelete) {
    return (
      <ActionSheet
        title={t('workRecord.deleteTitle')}
        confirmLabel={t('common.delete')}
        action={deleting}
        isDestructive
        onClose={() => setIsConfirmingDelete(false)}
      >
        <RecordSummary record={record} />
      </ActionSheet>
    )
  }
  return (
    <ActionSheet
      title={formatDate(workDate)}
      confirmLabel={t('common.save')}
      action={saving}
      form={form}
      onClose={onClose}
    >
      <HoursField {...form.getFieldProps('hours')} />
      <TextField
        label={t('workRecord.note')}
        placeholder={t('workRecord.notePlaceholder')}
        multiline
        characterLimit={limits.MAX_NOTE_LENGTH}
        {...form.getFieldProps('note')}
      />
      {record && (
        <TextButton
          label={t('workRecord.delete')}
          color={colors.danger}
          onPress={() => setIsConfirmingDelete(true)}
        />
      )}
    </ActionSheet>
  )
}

export function ConfirmWorkRecordSheet({ order, day, onClose }) {
  const { t } = useTranslation()
  const { record } = day
  const confirming = useSheetAction(
    () => confirmWorkRecord(order.id, record),
    t('workRecord.confirmed'),
    onClose,
  )
  return (
    <ActionSheet
      title={t('workRecord.confirmTitle')}
      confirmLabel={t('workRecord.confirm')}
      action={confirming}
      onClose={onClose}
    >
      <RecordSummary record={record} />
      <MutedText>{t('workRecord.freezes')}</MutedText>
    </ActionSheet>
  )
}
