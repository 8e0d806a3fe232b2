import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { ownBidsQuery } from '@/src/api/bids'
import { getJobsQuery, getPostedOrdersQuery } from '@/src/api/orders'
import { RestrictionBanner } from '@/src/components/account/AccountBanners'
import { OwnBidListCard } from '@/src/components/bids/OwnBidCard'
import { ChoiceChips, ScrollingChips } from '@/src/components/common/Chip'
import { ConnectionBar } from '@/src/components/common/ConnectionBar'
import { EmptyState } from '@/src/components/common/EmptyState'
import { PagedList } from '@/src/components/common/PagedList'
import { TabHeader } from '@/src/components/common/TabHeader'
import { GroupedOrderList } from '@/src/components/orders/GroupedOrderList'
import { OrderCard } from '@/src/components/orders/OrderCard'
import { useActiveThenPastOrders } from '@/src/components/orders/useActiveThenPastOrders'
import { PostOrderButton } from '@/src/components/posting/PostOrderButton'
import limits from '@/src/config/limits.json'
import { colors, spacing } from '@/src/config/theme'
import { usePagedScreenQuery } from '@/src/hooks/useScreenQuery'
import { flattenPages } from '@/src/utils/collections'
import { isBookedOn, WeekStrip } from './WeekStrip'

function EmptyJobs({ listName }) {
  const { t } = useTranslation()
  const action = { label: t('jobs.findWork'), onPress: () => router.navigate('/nearby') }
  return <EmptyState title={t(`jobs.${listName}.empty`)} action={action} />
}

function AssignedJobs() {
  const [selectedDate, setSelectedDate] = useState(null)
  // One large page, so that the week strip knows every booked day.
  const query = usePagedScreenQuery(getJobsQuery({ phase: 'active', limit: limits.MAX_PAGE_SIZE }))
  const jobs = flattenPages(query.data)
  const header = query.data && (
    <WeekStrip jobs={jobs} selectedDate={selectedDate} onSelect={setSelectedDate} />
  )
  return (
    <>
      <ConnectionBar query={query} />
      <GroupedOrderList
        query={query}
        orders={selectedDate ? jobs.filter((job) => isBookedOn(job, selectedDate)) : jobs}
        header={header}
        empty={<EmptyJobs listName={selectedDate ? 'day' : 'assigned'} />}
      />
    </>
  )
}

function OwnBids() {
  const query = usePagedScreenQuery(ownBidsQuery)
  return (
    <>
      <ConnectionBar query={query} />
      <PagedList
        query={query}
        empty={<EmptyJobs listName="bids" />}
        renderItem={({ item }) => <OwnBidListCard bid={item} />}
      />
    </>
  )
}

function PostedOrders() {
  const { t } = useTranslation()
  const query = useActiveThenPastOrders((phase) =>
    getPostedOrdersQuery({ phase, posterRole: 'operator' }),
  )
  const header = (
    <>
      <RestrictionBanner />
      <PostOrderButton />
    </>
  )
  return (
    <>
      <ConnectionBar query={query} />
      <GroupedOrderList
        query={query}
        header={header}
        empty={<EmptyState title={t('jobs.posted.empty')} text={t('jobs.posted.emptyText')} />}
      />
    </>
  )
}

function PastJobs() {
  const query = usePagedScreenQuery(getJobsQuery({ phase: 'past' }))
  return (
    <>
      <ConnectionBar query={query} />
      <PagedList
        query={query}
        empty={<EmptyJobs listName="past" />}
        renderItem={({ item }) => <OrderCard order={item} />}
      />
    </>
  )
}

const LISTS = { assigned: AssignedJobs, bids: OwnBids, posted: PostedOrders, past: PastJobs }

export function JobsScreen() {
  const { t } = useTranslation()
  const [listName, setListName] = useState('assigned')
  const List = LISTS[listName]
  return (
    <View style={styles.screen}>
      <TabHeader title={t('tabs.jobs')} />
      <View style={styles.chips}>
        <ScrollingChips>
          <ChoiceChips
            options={Object.keys(LISTS)}
            getLabel={(name) => t(`jobs.${name}.title`)}
            value={listName}
            onChange={setListName}
          />
        </ScrollingChips>
      </View>
      <List />
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  chips: {
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    backgroundColor: colors.surface,
  },
})
