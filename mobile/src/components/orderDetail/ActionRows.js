import { router, useLocalSearchParams } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { setOrderPaid } from '@/src/api/orders'
import { ListRow, RowGroup, SwitchRow } from '@/src/components/common/ListRow'
import { startRepeatOrder } from '@/src/components/posting/startPosting'
import { useAction } from '@/src/hooks/useAction'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { formatWon } from '@/src/utils/formatNumbers'
import { joinParts } from '@/src/utils/formatOrders'
import { goBack } from '@/src/utils/navigation'
import { getPostAgainLabelKey, getPrimaryAction } from './PrimaryAction'

function PaidSwitchRow({ order }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()
  const marking = useAction((isPaid) => setOrderPaid(order.id, isPaid), { showsErrorToast: true })
  return (
    <SwitchRow
      icon="cash-outline"
      title={t('history.markPaid')}
      subtitle={joinParts([formatWon(order.totalKrw), order.endDate && t('history.prorated')])}
      value={marking.isPending ? marking.input : order.paidAt !== null}
      isDisabled={!isOnline}
      onChange={marking.run}
    />
  )
}

/** What a party needs around the work day, shown above the site. */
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
      {isAllowed('hand_over') && (
        <ListRow
          icon="swap-horizontal"
          title={t('handover.open')}
          onPress={() => openSheet('hand_over')}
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
  const isOpenedFromOriginal = useLocalSearchParams().from === 'original'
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
          onPress={
            isOpenedFromOriginal ? goBack : () => router.push(`/orders/${order.originalOrderId}`)
          }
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
      {renderSheetRow('withdraw_bid', 'close-circle-outline', 'bids.withdraw', true)}
      {renderSheetRow('cancel', 'close-circle-outline', 'cancel.open', true)}
    </RowGroup>
  )
}
