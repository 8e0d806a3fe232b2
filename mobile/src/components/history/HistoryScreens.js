import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { earningsQuery, getWorkHistoryQuery } from '@/src/api/orders'
import { Card } from '@/src/components/common/Card'
import { ChoiceChips, ScrollingChips } from '@/src/components/common/Chip'
import { EmptyState } from '@/src/components/common/EmptyState'
import { StackHeader } from '@/src/components/common/Header'
import { PagedList } from '@/src/components/common/PagedList'
import { Screen } from '@/src/components/common/Screen'
import { StatRow } from '@/src/components/common/StatRow'
import { TabHeader } from '@/src/components/common/TabHeader'
import { getJobDaysStat } from '@/src/components/profiles/formatReputation'
import { usePagedScreenQuery, useScreenQuery } from '@/src/hooks/useScreenQuery'
import { EarningsCard } from './EarningsCard'
import { HistoryCard } from './HistoryCard'

const OPERATOR_FILTERS = {
  worked: { role: 'operator', unpaid: false },
  unpaid: { role: 'operator', unpaid: true },
  posted: { role: 'client', unpaid: false },
}

function TotalsCard({ query }) {
  const { t } = useTranslation()
  const totals = query.data?.pages[0]
  if (!totals?.completedJobCount) return null
  const jobsStat = {
    label: t('history.completedJobs'),
    value: t('history.jobCount', { count: totals.completedJobCount }),
  }
  return (
    <Card>
      <StatRow stats={[jobsStat, getJobDaysStat(totals.totalJobDays)]} />
    </Card>
  )
}

export function ClientHistoryScreen() {
  const { t } = useTranslation()
  const query = usePagedScreenQuery(getWorkHistoryQuery({ role: 'client', unpaid: false }))
  const action = { label: t('common.goHome'), onPress: () => router.navigate('/home') }
  return (
    <Screen isTab header={<TabHeader title={t('history.title')} />} query={query}>
      <PagedList
        query={query}
        header={<TotalsCard query={query} />}
        empty={
          <EmptyState
            title={t('history.empty.worked')}
            text={t('history.emptyText')}
            action={action}
          />
        }
        renderItem={({ item }) => <HistoryCard order={item} />}
      />
    </Screen>
  )
}

export function OperatorHistoryScreen() {
  const { t } = useTranslation()
  const [filterName, setFilterName] = useState('worked')
  const filter = OPERATOR_FILTERS[filterName]
  const query = usePagedScreenQuery(getWorkHistoryQuery(filter))
  const earnings = useScreenQuery(earningsQuery)

  const header = (
    <>
      {earnings.data && <EarningsCard earnings={earnings.data} />}
      <ScrollingChips>
        <ChoiceChips
          options={Object.keys(OPERATOR_FILTERS)}
          getLabel={(name) => t(`history.filters.${name}`)}
          value={filterName}
          onChange={setFilterName}
        />
      </ScrollingChips>
      {!filter.unpaid && <TotalsCard query={query} />}
    </>
  )

  return (
    <Screen header={<StackHeader title={t('history.title')} />} query={query}>
      <PagedList
        query={query}
        header={header}
        empty={
          <EmptyState
            title={t(`history.empty.${filterName}`)}
            text={filter.unpaid ? undefined : t('history.emptyText')}
          />
        }
        renderItem={({ item }) => (
          <HistoryCard order={item} showsPayment={filter.role === 'operator'} />
        )}
        onRefresh={() => Promise.all([query.refetch(), earnings.refetch()])}
      />
    </Screen>
  )
}
