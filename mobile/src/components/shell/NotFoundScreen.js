import { router } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { EmptyState } from '@/src/components/common/EmptyState'
import { Screen, ScrollBody } from '@/src/components/common/Screen'
import { useSessionStore } from '@/src/stores/sessionStore'
import { BrandHeader } from './BrandHeader'

export function NotFoundScreen() {
  const { t } = useTranslation()
  const startRoute = useSessionStore((state) => (state.session ? '/' : '/sign-in'))
  const action = { label: t('common.goHome'), onPress: () => router.replace(startRoute) }
  return (
    <Screen header={<BrandHeader />}>
      <ScrollBody>
        <EmptyState title={t('errors.not_found')} action={action} />
      </ScrollBody>
    </Screen>
  )
}
