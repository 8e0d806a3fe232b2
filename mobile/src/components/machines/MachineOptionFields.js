import { useTranslation } from 'react-i18next'
import { ChoiceChips, MultipleChoiceChips, WrappingChips } from '@/src/components/common/Chip'
import { Field } from '@/src/components/common/Field'
import { ATTACHMENTS, UNDERCARRIAGES } from '@/src/constants/machines'

export function UndercarriageField({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <Field label={t('machines.undercarriageLabel')}>
      <WrappingChips>
        <ChoiceChips
          options={UNDERCARRIAGES}
          getLabel={(option) => t(`machines.undercarriages.${option}`)}
          value={value}
          onChange={onChange}
          isOptional
        />
      </WrappingChips>
    </Field>
  )
}

export function AttachmentsField({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <Field label={t('machines.attachmentsLabel')}>
      <WrappingChips>
        <MultipleChoiceChips
          options={ATTACHMENTS}
          getLabel={(option) => t(`machines.attachments.${option}`)}
          value={value}
          onChange={onChange}
        />
      </WrappingChips>
    </Field>
  )
}
