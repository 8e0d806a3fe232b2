import { useTranslation } from 'react-i18next'
import { RestrictionBanner } from '@/src/components/account/AccountBanners'
import { OwnBidCard } from '@/src/components/bids/OwnBidCard'
import { Card } from '@/src/components/common/Card'
import { Heading, Text } from '@/src/components/common/Text'
import { GasLineBanner } from '@/src/components/posting/GasLineBanner'
import { OrderRatingsCard } from '@/src/components/ratings/OrderRatingsCard'
import { UNASSIGNED_STATES } from '@/src/constants/orders'
import { ActionRows, WorkRows } from './ActionRows'
import { CounterpartCard } from './CounterpartCard'
import { HandoverCard } from './HandoverCard'
import { CancellationBanner, ContactNumberBanner, NoShowBanner, ReachBanner } from './OrderBanners'
import { SiteCard } from './SiteCard'

/** The body of Order detail, most urgent first. */
export function OrderCards({ order, viewer, openSheet }) {
  const { t } = useTranslation()
  const isVisitor = viewer === 'visitor'
  const isUnassigned = UNASSIGNED_STATES.includes(order.state)
  return (
    <>
      {isVisitor && isUnassigned && <RestrictionBanner />}
      {viewer === 'poster' && isUnassigned && <ReachBanner order={order} />}
      {order.noShowReport && (
        <NoShowBanner order={order} viewer={viewer} onCancel={() => openSheet('cancel')} />
      )}
      {order.state === 'cancelled' && order.cancelledBy && <CancellationBanner order={order} />}
      {isVisitor && order.ownBid && <OwnBidCard order={order} />}
      {order.handover && <HandoverCard order={order} viewer={viewer} />}
      {order.counterpart && <CounterpartCard order={order} />}
      {!isVisitor && order.state === 'assigned' && <ContactNumberBanner />}
      <WorkRows order={order} openSheet={openSheet} />
      {order.state === 'completed' && !isVisitor && <OrderRatingsCard order={order} />}
      <SiteCard order={order} />
      {order.description !== '' && (
        <Card>
          <Heading variant="strong">{t('order.description')}</Heading>
          <Text selectable>{order.description}</Text>
        </Card>
      )}
      {viewer === 'poster' && (isUnassigned || order.state === 'assigned') && <GasLineBanner />}
      {isVisitor && <CounterpartCard order={order} />}
      <ActionRows order={order} viewer={viewer} openSheet={openSheet} />
    </>
  )
}
