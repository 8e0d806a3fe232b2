import { ErrorBoundary } from 'react-error-boundary'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '@/src/adapters/context'
import { accountQuery } from '@/src/api/account'
import { queryClient } from '@/src/api/queryClient'
import { EmptyState } from '@/src/components/common/EmptyState'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { BrandHeader } from './BrandHeader'

function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()
  return (
    <Screen header={<BrandHeader />}>
      <ScrollBody>
        <EmptyState
          title={t('crash.title')}
          text={t('crash.text')}
          action={{ label: t('crash.restart'), onPress: resetErrorBoundary }}
        />
      </ScrollBody>
    </Screen>
  )
}

/** Reports an error in `children` and offers a restart, which calls `onRestart`. */
export function CrashBoundary({ onRestart, children }) {
  const { crashReporter } = useAdapters()

  function restart() {
    // Cached data may be what the screen failed on. The navigators still need the account.
    queryClient.resetQueries({
      predicate: ({ queryKey }) => queryKey[0] !== accountQuery.queryKey[0],
    })
    onRestart?.()
  }

  return (
    <ErrorBoundary
      FallbackComponent={CrashScreen}
      onError={(error) => crashReporter.recordError(error)}
      onReset={restart}
    >
      {children}
    </ErrorBoundary>
  )
}
