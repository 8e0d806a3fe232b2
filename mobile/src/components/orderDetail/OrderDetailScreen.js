import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { BidComparison } from '@/src/components/bids/BidComparison'
import { BidSheet } from '@/src/components/bids/BidSheet'
import { WithdrawBidSheet } from '@/src/components/bids/WithdrawBidSheet'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { AcceptSheet } from './AcceptSheet'
import { CancelSheet } from './CancelSheet'
import { CompleteSheet } from './CompleteSheet'
import { DirectionsSheet } from './DirectionsSheet'
import { HandoverSheet } from './HandoverSheet'
import { DisputeSheet, NoShowSheet } from './NoShowSheets'
import { OrderCards } from './OrderCards'
import { OrderHeader } from './OrderHeader'
import { OrderScreenLoader } from './OrderScreenLoader'
import { getPrimaryAction, PrimaryActionButton } from './PrimaryAction'
import { RaisePriceSheet } from './RaisePriceSheet'

const SHEETS = {
  accept: AcceptSheet,
  bid: BidSheet,
  withdraw_bid: WithdrawBidSheet,
  raise_price: RaisePriceSheet,
  cancel: CancelSheet,
  complete: CompleteSheet,
  report_no_show: NoShowSheet,
  dispute_no_show: DisputeSheet,
  hand_over: HandoverSheet,
  directions: DirectionsSheet,
}

function OrderDetail({ order, viewer, query }) {
  const [sheetName, setSheetName] = useState(null)
  const ActiveSheet = SHEETS[sheetName]
  const primaryAction = getPrimaryAction(order, viewer)
  const cards = <OrderCards order={order} viewer={viewer} openSheet={setSheetName} />

  return (
    <Screen
      header={<OrderHeader order={order} viewer={viewer} onBiddingEnd={query.refetch} />}
      query={query}
      footer={
        primaryAction && (
          <PrimaryActionButton action={primaryAction} order={order} openSheet={setSheetName} />
        )
      }
    >
      {order.allowedActions.includes('choose') ? (
        <BidComparison order={order} orderCards={cards} onRefreshOrder={query.refetch} />
      ) : (
        <ScrollBody onRefresh={query.refetch}>{cards}</ScrollBody>
      )}
      {ActiveSheet && <ActiveSheet order={order} onClose={() => setSheetName(null)} />}
    </Screen>
  )
}

export function OrderDetailScreen() {
  const { t } = useTranslation()
  return <OrderScreenLoader title={t('order.title')} Content={OrderDetail} />
}
