import { useTranslation } from 'react-i18next'
import { acceptOrder } from '@/src/api/orders'
import { ActionSheet } from '@/src/components/common/Sheet'
import { MutedText } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { OrderWarnings } from './OrderWarnings'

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
      <MutedText>{t('cancel.strikeRule')}</MutedText>
    </ActionSheet>
  )
}
