import { useTranslation } from 'react-i18next'
import { submitBid } from '@/src/api/bids'
import { AmountField } from '@/src/components/common/AmountField'
import { ActionSheet } from '@/src/components/common/Sheet'
import { TextField } from '@/src/components/common/TextField'
import { OrderWarnings } from '@/src/components/orderDetail/OrderWarnings'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import limits from '@/src/config/limits.json'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { validateAmount, validateLength } from '@/src/utils/validation'

export function BidSheet({ order, onClose }) {
  const { t } = useTranslation()
  const form = useForm(
    { amountKrw: order.ownBid?.amountKrw ?? null, note: order.ownBid?.note ?? '' },
    ({ amountKrw, note }) => ({
      amountKrw: validateAmount(amountKrw, order.type),
      note: validateLength(note, limits.MAX_NOTE_LENGTH),
    }),
  )
  const bidding = useSheetAction(() => submitBid(order.id, form.values), t('bids.sent'), onClose)

  return (
    <ActionSheet
      title={t(order.ownBid?.state === 'active' ? 'bids.edit' : 'bids.place')}
      confirmLabel={t('bids.send')}
      action={bidding}
      form={form}
      onClose={onClose}
    >
      <OrderSummary order={order} />
      <OrderWarnings order={order} />
      <AmountField
        label={t(`bids.amountLabels.${order.type}`)}
        orderType={order.type}
        {...form.getFieldProps('amountKrw')}
      />
      <TextField
        label={t('bids.note')}
        placeholder={t('bids.notePlaceholder')}
        hint={t('bids.sealed')}
        {...form.getFieldProps('note')}
      />
    </ActionSheet>
  )
}
