import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { addEquipment, deleteEquipment, updateEquipment } from '@/src/api/profiles'
import { Field } from '@/src/components/common/Field'
import { FormScreen } from '@/src/components/common/FormScreen'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { ActionSheet } from '@/src/components/common/Sheet'
import { NumberField, TextField } from '@/src/components/common/TextField'
import { BucketClassOptions } from '@/src/components/machines/BucketClassOptions'
import { AttachmentsField, UndercarriageField } from '@/src/components/machines/MachineOptionFields'
import { MachineRow } from '@/src/components/profiles/EquipmentCard'
import limits from '@/src/config/limits.json'
import { useAction, useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { toKoreanTime } from '@/src/utils/koreanTime'
import { getServerNow } from '@/src/utils/serverClock'
import { validateNumberRange, validateRequiredText } from '@/src/utils/validation'

const NEW_MACHINE = {
  bucketClass: '0.6',
  model: '',
  year: null,
  undercarriage: null,
  attachments: [],
}

function validateMachine({ model, year }) {
  const nextYear = toKoreanTime(getServerNow()).getFullYear() + 1
  return {
    model: validateRequiredText(model, limits.MAX_EQUIPMENT_MODEL_LENGTH),
    year: validateNumberRange(year, limits.MIN_EQUIPMENT_YEAR, nextYear),
  }
}

/** Edits `machine`, or adds one without it. */
export function EquipmentForm({ machine }) {
  const { t } = useTranslation()
  const [isDeleteSheetOpen, setIsDeleteSheetOpen] = useState(false)
  const closeDeleteSheet = () => setIsDeleteSheetOpen(false)
  const form = useForm(machine ?? NEW_MACHINE, validateMachine)
  const saving = useAction(
    () => (machine ? updateEquipment(machine.id, form.values) : addEquipment(form.values)),
    { successMessage: t('common.saved') },
  )
  const deleting = useSheetAction(
    () => deleteEquipment(machine.id),
    t('equipment.deleted'),
    closeDeleteSheet,
  )

  return (
    <FormScreen
      title={t(machine ? 'equipment.edit' : 'equipment.add')}
      form={form}
      action={saving}
      isDone={saving.isSuccess || deleting.isSuccess}
    >
      <TextField
        label={t('equipment.model')}
        placeholder={t('common.example', { value: 'DX140W' })}
        autoCapitalize="characters"
        autoCorrect={false}
        {...form.getFieldProps('model')}
      />
      <NumberField
        label={t('equipment.year')}
        placeholder={t('common.example', { value: 2022 })}
        {...form.getFieldProps('year')}
      />
      <Field label={t('equipment.bucketClass')}>
        <BucketClassOptions {...form.getFieldProps('bucketClass')} />
      </Field>
      <UndercarriageField {...form.getFieldProps('undercarriage')} />
      <AttachmentsField {...form.getFieldProps('attachments')} />
      {machine && (
        <RowGroup>
          <ListRow
            icon="trash-outline"
            title={t('equipment.delete')}
            isDestructive
            onPress={() => setIsDeleteSheetOpen(true)}
          />
        </RowGroup>
      )}
      {isDeleteSheetOpen && (
        <ActionSheet
          title={t('equipment.deleteTitle')}
          confirmLabel={t('common.delete')}
          action={deleting}
          isDestructive
          onClose={closeDeleteSheet}
        >
          <MachineRow machine={machine} />
        </ActionSheet>
      )}
    </FormScreen>
  )
}
