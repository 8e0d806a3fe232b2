import { useQueryClient } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { getOrderBidsQuery } from '@/src/api/bids'
import { getOrderQuery } from '@/src/api/orders'
import { Button } from '@/src/components/common/Button'
import { flattenPages } from '@/src/utils/collections'
import { formatWon } from '@/src/utils/formatNumbers'
import { goBack } from '@/src/utils/navigation'
import { ChooseBidSheet } from './ChooseBidSheet'

/** The order and the bid as the list showed them, or null when no bid list opened this profile. */
export function useListedBid({ orderId, bidId, sort }) {
  const queryClient = useQueryClient()
  const order = queryClient.getQueryData(getOrderQuery(orderId).queryKey)
  const bids = flattenPages(queryClient.getQueryData(getOrderBidsQuery(orderId, sort).queryKey))
  const bid = bids.find((item) => item.id === bidId)
  return order && bid ? { order, bid } : null
}

export function ChooseFromProfile({ order, bid }) {
  const { t } = useTranslation()
  const [isSheetOpen, setIsSheetOpen] = useState(false)
  return (
    <>
      <Button
        label={t('bids.chooseAtPrice', { price: formatWon(bid.amountKrw) })}
        isWrite
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && (
        <ChooseBidSheet
          order={order}
          bid={bid}
          onAnswered={goBack}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  )
}
