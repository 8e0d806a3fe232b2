import { useTranslation } from 'react-i18next'
import { blockUser } from '@/src/api/blocks'
import { ReasonField, validateReason } from '@/src/components/common/ReasonField'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { formatUserName } from '@/src/utils/formatOrders'

/** The ActionSheet props that report and block `user`, about the job `order` if there is one. */
export function useBlockSheetProps({ user, order, onBlocked, onClose }) {
  const { t } = useTranslation()
  const form = useForm({ reason: '' }, ({ reason }) => ({
    reason: validateReason(reason, true),
  }))

  async function reportAndBlock() {
    await blockUser({ blockedId: user.id, reason: form.values.reason, orderId: order?.id })
    onBlocked?.()
  }
  const blocking = useSheetAction(reportAndBlock, t('block.done'), onClose)

  return {
    title: t('block.title', { name: formatUserName(user) }),
    confirmLabel: t('block.confirm'),
    action: blocking,
    isDestructive: true,
    form,
    onClose,
    children: (
      <>
        {order && <OrderSummary order={order} />}
        <Text>{t('block.text')}</Text>
        <ReasonField
          label={t('block.reason')}
          suggestions={t('block.reasons', { returnObjects: true })}
          {...form.getFieldProps('reason')}
        />
      </>
    ),
  }
}

export function BlockSheet(props) {
  return <ActionSheet {...useBlockSheetProps(props)} />
}
