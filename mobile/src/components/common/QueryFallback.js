import { useTranslation } from 'react-i18next'
import { getErrorText, isRefusal } from '@/src/api/errors'
import { useIsOnline } from '@/src/hooks/useIsOnline'
import { goBack } from '@/src/utils/navigation'
import { EmptyState } from './EmptyState'
import { Screen, ScrollBody } from './Screen'
import { Skeleton } from './Skeleton'

/** The query's data, unless the server has since refused it, as it does for a hidden order. */
export function getVisibleData(query) {
  return isRefusal(query.error) ? undefined : query.data
}

/** What to show in place of a query's data: offline, an error with a way on, or a skeleton. */
export function QueryFallback({ query, cardCount }) {
  const { t } = useTranslation()
  const isOnline = useIsOnline()

  if (isRefusal(query.error)) {
    const action = { label: t('common.goBack'), onPress: goBack }
    return <EmptyState title={getErrorText(query.error)} action={action} />
  }
  if (!isOnline) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('states.noCacheTitle')}
        text={t('states.noCacheText')}
      />
    )
  }
  if (query.error && !query.isFetching) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title={t('states.errorTitle')}
        text={getErrorText(query.error)}
        action={{ label: t('common.retry'), variant: 'dark', onPress: query.refetch }}
      />
    )
  }
  return <Skeleton cardCount={cardCount} />
}

/** A whole screen whose data is missing. */
export function FallbackScreen({ header, query }) {
  return (
    <Screen header={header}>
      <ScrollBody>
        <QueryFallback query={query} />
      </ScrollBody>
    </Screen>
  )
}
