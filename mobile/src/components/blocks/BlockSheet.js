import { useTranslation } from 'react-i18next'
import { blockUser } from '@/src/api/blocks'
import { ReasonField, validateReason } from '@/src/components/common/ReasonField'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { formatUserName } from '@/src/utils/formatOrders'

/** Reports and blocks `user`. `order` is the job that the report is about, if there is one. */
export function BlockSheet({ user, order, onBlocked, onClose }) {
  const { t } = useTranslation()
  const { values, getFieldProps, handleSubmit } = useForm({ reason: '' }, ({ reason }) => ({
    reason: validateReason(reason, true),
  }))

  async function reportAndBlock() {
    await blockUser({ blockedId: user.id, reason: values.reason, orderId: order?.id })
    onBlocked?.()
  }
  const blocking = useSheetAction(reportAndBlock, t('block.done'), onClose)

  return (
    <ActionSheet
      title={t('block.title', { name: formatUserName(user) })}
      confirmLabel={t('block.confirm')}
      action={blocking}
      isDestructive
      onConfirm={handleSubmit(blocking.run)}
      onClose={onClose}
    >
      {order && <OrderSummary order={order} />}
      <Text>{t('block.text')}</Text>
      <ReasonField
        label={t('block.reason')}
        suggestions={t('block.reasons', { returnObjects: true })}
        {...getFieldProps('reason')}
      />
    </ActionSheet>
  )
}
