import { useTranslation } from 'react-i18next'
import { chooseBid } from '@/src/api/bids'
import { Banner } from '@/src/components/common/Banner'
import { ActionSheet } from '@/src/components/common/Sheet'
import { StrikeNotice } from '@/src/components/orderDetail/StrikeNotice'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { formatUserName } from '@/src/utils/formatOrders'

/** `bid` is the bid as the poster saw it; the server refuses the choice if it has changed. */
export function ChooseBidSheet({ order, bid, onClose, onAnswered = onClose }) {
  const { t } = useTranslation()
  const choosing = useSheetAction(
    () => chooseBid(order.id, { bidId: bid.id, amountKrw: bid.amountKrw }),
    t('bids.chosen'),
    onAnswered,
  )
  return (
    <ActionSheet
      title={t('bids.chooseTitle', { name: formatUserName(bid.operator) })}
      confirmLabel={t('bids.confirmChoice')}
      action={choosing}
      onClose={onClose}
    >
      <OrderSummary order={order} priceKrw={bid.amountKrw} />
      {bid.hasOverlappingJob && <Banner text={t('bids.overlap')} />}
      <StrikeNotice order={order} />
    </ActionSheet>
  )
}
