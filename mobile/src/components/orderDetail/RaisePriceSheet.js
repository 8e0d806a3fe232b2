import { useTranslation } from 'react-i18next'
import { raisePrice } from '@/src/api/orders'
import { AmountField } from '@/src/components/common/AmountField'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { PriceGuide, usePriceGuide } from '@/src/components/posting/PriceGuide'
import limits from '@/src/config/limits.json'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { formatWon } from '@/src/utils/formatNumbers'
import { validateAmount } from '@/src/utils/validation'

const SUGGESTED_RAISE_KRW = 50_000

export function RaisePriceSheet({ order, onClose }) {
  const { t } = useTranslation()
  const priceGuide = usePriceGuide(order.bucketClass)
  const suggestedKrw = Math.min(order.priceKrw + SUGGESTED_RAISE_KRW, limits.MAX_DAILY_PRICE_KRW)

  function validatePrice(priceKrw) {
    if (priceKrw > order.priceKrw) return validateAmount(priceKrw, order.type)
    return t('raisePrice.notHigher', { price: formatWon(order.priceKrw) })
  }

  const form = useForm({ priceKrw: suggestedKrw }, ({ priceKrw }) => ({
    priceKrw: validatePrice(priceKrw),
  }))
  const raising = useSheetAction(
    () => raisePrice(order.id, form.values),
    t('raisePrice.done'),
    onClose,
  )

  return (
    <ActionSheet
      title={t('raisePrice.open')}
      confirmLabel={t('raisePrice.confirm')}
      action={raising}
      form={form}
      onClose={onClose}
    >
      <OrderSummary order={order} />
      <AmountField
        label={t('raisePrice.newPrice')}
        orderType="general"
        {...form.getFieldProps('priceKrw')}
      />
      <PriceGuide guide={priceGuide} />
      <Text>{t('raisePrice.remaining', { count: order.remainingPriceRaises })}</Text>
    </ActionSheet>
  )
}
