import { useTranslation } from 'react-i18next'
import { ChoiceChips, WrappingChips } from '@/src/components/common/Chip'
import { Field } from '@/src/components/common/Field'
import { PAYMENT_TERMS } from '@/src/constants/orders'

export function PaymentTermField({ value, onChange }) {
  const { t } = useTranslation()
  return (
    <Field label={t('post.fields.paymentTerm')}>
      <WrappingChips>
        <ChoiceChips
          options={PAYMENT_TERMS}
          getLabel={(option) => t(`order.paymentTerms.${option}`)}
          value={value}
          onChange={onChange}
          isOptional
        />
      </WrappingChips>
    </Field>
  )
}
