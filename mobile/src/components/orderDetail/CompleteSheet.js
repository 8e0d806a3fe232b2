import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { completeOrder } from '@/src/api/orders'
import { Banner } from '@/src/components/common/Banner'
import { ActionSheet } from '@/src/components/common/Sheet'
import { MutedText } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { getKoreanDate } from '@/src/utils/koreanTime'
import { hasOpenNoShow } from '@/src/utils/orderStatus'
import { getServerNow } from '@/src/utils/serverClock'

export function CompleteSheet({ order, onClose }) {
  const { t } = useTranslation()
  const isEarly = order.endDate !== null && getKoreanDate(getServerNow()) < order.endDate

  async function completeAndOfferRating() {
    await completeOrder(order.id)
    router.push(`/orders/${order.id}/rate`)
  }
  const completing = useSheetAction(completeAndOfferRating, t('complete.done'), onClose)

  return (
    <ActionSheet
      title={t('complete.title')}
      confirmLabel={t('complete.confirm')}
      action={completing}
      onClose={onClose}
    >
      <OrderSummary order={order} />
      {isEarly && <Banner text={t('complete.early')} />}
      {hasOpenNoShow(order) && <Banner text={t('complete.withdrawsReport')} />}
      <MutedText>{t('complete.text')}</MutedText>
    </ActionSheet>
  )
}
