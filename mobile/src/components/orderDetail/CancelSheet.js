import { useTranslation } from 'react-i18next'
import { cancelOrder, getCancellationPreviewQuery } from '@/src/api/orders'
import { Banner } from '@/src/components/common/Banner'
import { QueryFallback } from '@/src/components/common/QueryFallback'
import { ReasonField, validateReason } from '@/src/components/common/ReasonField'
import { ActionSheet } from '@/src/components/common/Sheet'
import { OrderSummary } from '@/src/components/orders/OrderSummary'
import { useSheetAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { useScreenQuery } from '@/src/hooks/useScreenQuery'
import { formatInstant } from '@/src/utils/formatDates'

// The 24-hour line can pass while the sheet is open.
const PREVIEW_REFRESH_MS = 10_000

function StrikePreview({ preview }) {
  const { t } = useTranslation()
  if (!preview.recordsStrike) {
    return <Banner tone="success" icon="checkmark-circle" title={t('cancel.noStrike')} />
  }
  const text = preview.restrictedUntil
    ? t('cancel.restrictionFollows', { end: formatInstant(preview.restrictedUntil, 'dayAndTime') })
    : t('cancel.strikeCount', { count: preview.strikeCount })
  return <Banner tone="danger" title={t('cancel.strikeFollows')} text={text} />
}

export function CancelSheet({ order, onClose }) {
  const { t } = useTranslation()
  const previewQuery = useScreenQuery({
    ...getCancellationPreviewQuery(order.id),
    refetchInterval: PREVIEW_REFRESH_MS,
  })
  // Only a counterpart needs to be given a reason.
  const isReasonRequired = order.counterpart !== null
  const form = useForm({ reason: '' }, ({ reason }) => ({
    reason: validateReason(reason, isReasonRequired),
  }))
  const cancelling = useSheetAction(
    () => cancelOrder(order.id, form.values),
    t('cancel.done'),
    onClose,
  )

  return (
    <ActionSheet
      title={t('cancel.title')}
      confirmLabel={t('cancel.confirm')}
      action={cancelling}
      isDestructive
      isConfirmDisabled={!previewQuery.data}
      form={form}
      onClose={onClose}
    >
      {previewQuery.data ? (
        <StrikePreview preview={previewQuery.data} />
      ) : (
        <QueryFallback query={previewQuery} cardCount={1} />
      )}
      <OrderSummary order={order} />
      {order.handover && <Banner text={t('cancel.cascades')} />}
      <ReasonField
        label={t('cancel.reason')}
        suggestions={t('cancel.reasons', { returnObjects: true })}
        {...form.getFieldProps('reason')}
      />
    </ActionSheet>
  )
}
