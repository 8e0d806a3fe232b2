import { keepPreviousData } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getOrderBidsQuery } from '@/src/api/bids'
import { Banner } from '@/src/components/common/Banner'
import { ChoiceChips } from '@/src/components/common/Chip'
import { Row } from '@/src/components/common/Layout'
import { ListRow, RowGroup } from '@/src/components/common/ListRow'
import { PagedList } from '@/src/components/common/PagedList'
import { Heading } from '@/src/components/common/Text'
import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'
import { formatPricePeriod } from '@/src/utils/formatOrders'
import { BidCard } from './BidCard'
import { ChooseBidSheet } from './ChooseBidSheet'

const SORTS = ['price', 'rating', 'distance']

/** The poster's list of bids. `orderCards` folds away once there is a bid to look at. */
export function BidComparison({ order, orderCards, onRefreshOrder }) {
  const { t } = useTranslation()
  const [sort, setSort] = useState(SORTS[0])
  const [isOrderShown, setIsOrderShown] = useState(false)
  const [chosenBid, setChosenBid] = useState(null)
  const query = usePagedScreenQuery({
    ...getOrderBidsQuery(order.id, sort),
    placeholderData: keepPreviousData,
  })
  const hasBids = order.bidCount > 0
  const lowestAmountKrw = order.bidCount > 1 ? query.data?.pages[0].lowestAmountKrw : null

  const header = hasBids && (
    <>
      <RowGroup>
        <ListRow
          icon="document-text-outline"
          title={t(isOrderShown ? 'bids.hideOrder' : 'bids.showOrder')}
          chevron={isOrderShown ? 'chevron-up' : 'chevron-down'}
          onPress={() => setIsOrderShown(!isOrderShown)}
        />
      </RowGroup>
      {isOrderShown && orderCards}
      <Row isSpread wraps>
        <Heading>{t('bids.count', { count: order.bidCount })}</Heading>
        <Row wraps>
          <ChoiceChips
            options={SORTS}
            getLabel={(option) => t(`bids.sorts.${option}`)}
            value={sort}
            onChange={setSort}
          />
        </Row>
      </Row>
    </>
  )

  return (
    <>
      <PagedList
        query={query}
        header={header}
        footer={!hasBids && orderCards}
        empty={
          <Banner
            tone="neutral"
            icon="hourglass"
            title={t('bids.waitingTitle')}
            text={t('bids.waitingText')}
          />
        }
        renderItem={({ item }) => (
          <BidCard
            bid={item}
            sort={sort}
            bucketClass={order.bucketClass}
            pricePeriod={formatPricePeriod(order)}
            isLowest={item.amountKrw === lowestAmountKrw}
            onChoose={setChosenBid}
          />
        )}
        onRefresh={() => Promise.all([query.refetch(), onRefreshOrder()])}
      />
      {chosenBid && (
        <ChooseBidSheet order={order} bid={chosenBid} onClose={() => setChosenBid(null)} />
      )}
    </>
  )
}
