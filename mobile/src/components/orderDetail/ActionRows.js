import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { setOrderPaid } from '@/src/api/orders'
import { ListRow, RowGroup, SwitchRow } from '@/src/components/common/ListRow'
import { startRepeatOrder } from '@/src/components/posting/startPosting'
import { useAction } from '@/src/hooks/useAction'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { formatWon } from '@/src/utils/formatNumbers'
import { getPostAgainLabelKey, getPrimaryAction } from './PrimaryAction'

function PaidSwitchRow({ order }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const marking = useAction((isPaid) => setOrderPaid(order.id, isPaid), { showsErrorToast: true })
  return (
    <SwitchRow
      icon="cash-outline"
      title={t('history.markPaid')}
      subtitle={formatWon(order.totalKrw)}
      value={marking.isPending ? marking.input : order.paidAt !== null}
      isDisabled={!isOnline}
      onChange={marking.run}
    />
  )
}

/** What the party needs on and after the work day. */
export function WorkRows({ order, openSheet }) {
  const { t } = useTranslation()
  const isAllowed = (action) => order.allowedActions.includes(action)
  return (
    <RowGroup>
      {isAllowed('report_no_show') && (
        <ListRow
          icon="alert-circle-outline"
          title={t('noShow.open')}
          isDestructive
          onPress={() => openSheet('report_no_show')}
        />
      )}
      {isAllowed('mark_paid') && <PaidSwitchRow order={order} />}
      {(isAllowed('enter_work_record') || isAllowed('confirm_work_record')) && (
        <ListRow
          icon="document-text-outline"
          title={t('workRecord.title')}
          onPress={() => router.push(`/orders/${order.id}/work-record`)}
        />
      )}
    </RowGroup>
  )
}

/** The remaining allowed actions, other than the primary one. */
export function ActionRows({ order, viewer, openSheet }) {
  const { t } = useTranslation()
  const primaryAction = getPrimaryAction(order, viewer)
  const isListed = (action) => order.allowedActions.includes(action) && action !== primaryAction

  function renderSheetRow(action, icon, titleKey, isDestructive) {
    if (!isListed(action)) return null
    const props = { icon, title: t(titleKey), isDestructive }
    return <ListRow {...props} onPress={() => openSheet(action)} />
  }

  return (
    <RowGroup>
      {viewer === 'visitor' && (
        <ListRow
          icon="map-outline"
          title={t('directions.view')}
          onPress={() => openSheet('directions')}
        />
      )}
      {order.originalOrderId && (
        <ListRow
          icon="return-up-back"
          title={t('handover.viewOriginal')}
          onPress={() => router.dismissTo(`/orders/${order.originalOrderId}`)}
        />
      )}
      {isListed('post_again') && (
        <ListRow
          icon="refresh"
          title={t(getPostAgainLabelKey(order))}
          onPress={() => startRepeatOrder(order)}
        />
      )}
      {renderSheetRow('complete', 'checkmark-circle-outline', 'complete.open')}
      {renderSheetRow('hand_over', 'swap-horizontal', 'handover.open')}
      {renderSheetRow('withdraw_bid', 'close-circle-outline', 'bids.withdraw', true)}
      {renderSheetRow('cancel', 'close-circle-outline', 'cancel.open', true)}
    </RowGroup>
  )
}
