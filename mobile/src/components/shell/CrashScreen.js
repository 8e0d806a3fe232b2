import { useTranslation } from 'react-i18next'
import { queryClient } from '@/src/api/queryClient'
import { EmptyState } from '@/src/components/common/EmptyState'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { BrandHeader } from './BrandHeader'

export function CrashScreen({ resetErrorBoundary }) {
  const { t } = useTranslation()

  function restart() {
    // Cached data may be what the screen failed on.
    queryClient.clear()
    resetErrorBoundary()
  }

  return (
    <Screen header={<BrandHeader />}>
      <ScrollBody>
        <EmptyState
          title={t('crash.title')}
          text={t('crash.text')}
          action={{ label: t('crash.restart'), onPress: restart }}
        />
      </ScrollBody>
    </Screen>
  )
}
