import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { getNearbyOrdersQuery } from '@/src/api/orders'
import { PushPermissionBanner, RestrictionBanner } from '@/src/components/account/AccountBanners'
import { EmptyState } from '@/src/components/common/EmptyState'
import { PagedList } from '@/src/components/common/PagedList'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { TabHeader } from '@/src/components/common/TabHeader'
import limits from '@/src/config/limits.json'
import { useAccount } from '@/src/hooks/useAccount'
import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'
import { clearFilters, useFilterStore } from '@/src/stores/filterStore'
import { NearbyFilters } from './NearbyFilters'
import { NearbyHeader } from './NearbyHeader'
import { NearbyOrderCard } from './NearbyOrderCard'

const radius = limits.DISPATCH_RADIUS_KM

function renderOrder({ item }) {
  return <NearbyOrderCard order={item} />
}

function NearbyOrders({ yardDistrict }) {
  const { t } = useTranslation()
  const filters = useFilterStore()
  const query = usePagedScreenQuery(getNearbyOrdersQuery(filters))

  const empty =
    filters.type || filters.bucketClass ? (
      <EmptyState
        title={t('nearby.noMatchTitle')}
        action={{ label: t('nearby.clearFilters'), onPress: clearFilters }}
      />
    ) : (
      <EmptyState title={t('nearby.emptyTitle')} text={t('nearby.emptyText', { radius })} />
    )

  return (
    <Screen isTab header={<NearbyHeader yardDistrict={yardDistrict} />} query={query}>
      <PagedList
        query={query}
        renderItem={renderOrder}
        empty={empty}
        header={
          <>
            <RestrictionBanner />
            <PushPermissionBanner />
            <NearbyFilters />
          </>
        }
      />
    </Screen>
  )
}

export function NearbyScreen() {
  const { t } = useTranslation()
  const yardDistrict = useAccount().operatorProfile?.yardDistrict
  if (yardDistrict) return <NearbyOrders yardDistrict={yardDistrict} />

  return (
    <Screen isTab header={<TabHeader title={t('tabs.nearby')} />}>
      <ScrollBody>
        <EmptyState
          title={t('nearby.noYardTitle')}
          text={t('nearby.noYardText', { radius })}
          action={{ label: t('yard.set'), onPress: () => router.push('/operator/yard') }}
        />
      </ScrollBody>
    </Screen>
  )
}
