import { useTranslation } from 'react-i18next'
import { withdrawBid } from '@/src/api/bids'
import { ActionSheet } from '@/src/components/common/Sheet'
import { MutedText } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'

export function WithdrawBidSheet({ order, onClose }) {
  const { t } = useTranslation()
  const withdrawing = useSheetAction(() => withdrawBid(order.id), t('bids.withdrawn'), onClose)
  return (
    <ActionSheet
      title={t('bids.withdrawTitle')}
      confirmLabel={t('bids.confirmWithdrawal')}
      action={withdrawing}
      isDestructive
      onClose={onClose}
    >
      <OrderSummary order={order} priceKrw={order.ownBid.amountKrw} />
      <MutedText>{t('bids.withdrawText')}</MutedText>
    </ActionSheet>
  )
}
