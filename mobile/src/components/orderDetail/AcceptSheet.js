import { useTranslation } from 'react-i18next'
import { acceptOrder } from '@/src/api/orders'
import { ActionSheet } from '@/src/components/common/Sheet'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { OrderWarnings } from './OrderWarnings'
import { StrikeNotice } from './StrikeNotice'

export function AcceptSheet({ order, onClose }) {
  const { t } = useTranslation()
  const accepting = useSheetAction(() => acceptOrder(order.id), t('accept.done'), onClose)
  return (
    <ActionSheet
      title={t('accept.title')}
      confirmLabel={t('accept.confirm')}
      action={accepting}
      onClose={onClose}
    >
      <OrderSummary order={order} />
      <OrderWarnings order={order} />
      <StrikeNotice order={order} />
    </ActionSheet>
  )
}
