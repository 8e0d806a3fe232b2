import { useTranslation } from 'react-i18next'
import { Banner } from '@/src/components/common/Banner'
import { Button } from '@/src/components/common/Button'
import { Column } from '@/src/components/common/Layout'
import { useServerNow } from '@/src/hooks/useServerNow'
import { changeDraftType, useDraftStore } from '@/src/stores/draftStore'
import { isUrgentPossible } from '@/src/utils/orderValidation'

const CHECK_INTERVAL_MS = 30_000

export function useIsUrgentTooLate() {
  const isUrgent = useDraftStore((state) => state.draft.type === 'urgent')
  const now = useServerNow(CHECK_INTERVAL_MS)
  return isUrgent && !isUrgentPossible(now)
}

export function UrgentTooLateBanner() {
  const { t } = useTranslation()
  return (
    <Column gap="sm">
      <Banner
        role="alert"
        icon="moon"
        title={t('post.tooLateTitle')}
        text={t('post.tooLateText')}
      />
      <Button
        label={t('post.switchToGeneral')}
        variant="dark"
        isCompact
        onPress={() => changeDraftType('general')}
      />
    </Column>
  )
}
