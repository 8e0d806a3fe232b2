import { useTranslation } from 'react-i18next'
import { disputeNoShow, reportNoShow } from '@/src/api/orders'
import { validateReason } from '@/src/components/common/ReasonField'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import limits from '@/src/config/limits.json'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'

export function NoShowSheet({ order, onClose }) {
  const { t } = useTranslation()
  const reporting = useSheetAction(() => reportNoShow(order.id), t('noShow.reported'), onClose)
  return (
    <ActionSheet
      title={t('noShow.title')}
      confirmLabel={t('noShow.confirm')}
      action={reporting}
      isDestructive
      onClose={onClose}
    >
      <OrderSummary order={order} />
      <Text>{t('noShow.text')}</Text>
    </ActionSheet>
  )
}

export function DisputeSheet({ order, onClose }) {
  const { t } = useTranslation()
  const form = useForm({ reason: '' }, ({ reason }) => ({
    reason: validateReason(reason, true),
  }))
  const disputing = useSheetAction(
    () => disputeNoShow(order.id, form.values),
    t('noShow.disputed'),
    onClose,
  )
  return (
    <ActionSheet
      title={t('noShow.disputeTitle')}
      confirmLabel={t('noShow.sendDispute')}
      action={disputing}
      form={form}
      onClose={onClose}
    >
      <OrderSummary order={order} />
      <TextField
        label={t('noShow.disputeReason')}
        placeholder={t('noShow.disputePlaceholder')}
        multiline
        characterLimit={limits.MAX_NOTE_LENGTH}
        {...form.getFieldProps('reason')}
      />
    </ActionSheet>
  )
}
