import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { handOverJob } from '@/src/api/orders'
import { AmountField } from '@/src/components/common/AmountField'
import { Banner } from '@/src/components/common/Banner'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { PaymentTermField } from '@/src/components/posting/PaymentTermField'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { validateAmount } from '@/src/utils/validation'

export function HandoverSheet({ order, onClose }) {
  const { t } = useTranslation()
  const takesBids = order.type === 'monthly'
  const form = useForm(
    { priceKrw: takesBids ? null : order.agreedPriceKrw, paymentTerm: order.paymentTerm },
    ({ priceKrw }) => ({ priceKrw: takesBids ? undefined : validateAmount(priceKrw, 'general') }),
  )

  async function postAndShowHandover() {
    const handover = await handOverJob(order.id, form.values)
    router.push(`/orders/${handover.id}?from=original`)
  }
  const handingOver = useSheetAction(postAndShowHandover, t('handover.done'), onClose)

  return (
    <ActionSheet
      title={t('handover.open')}
      confirmLabel={t('handover.confirm')}
      action={handingOver}
      form={form}
      onClose={onClose}
    >
      <OrderSummary order={order} />
      <Banner text={t('handover.terms')} />
      {takesBids ? (
        <Text>{t('handover.takesBids')}</Text>
      ) : (
        <AmountField
          label={t('handover.price')}
          orderType="general"
          {...form.getFieldProps('priceKrw')}
        />
      )}
      <PaymentTermField {...form.getFieldProps('paymentTerm')} />
    </ActionSheet>
  )
}
