import { useTranslation } from 'react-i18next'
import { Button } from '@/src/components/common/Button'
import { useAccount } from '@/src/hooks/useAccount'
import { startNewOrder } from './startPosting'

export function PostOrderButton() {
  const { t } = useTranslation()
  const { restrictedUntil } = useAccount()
  return (
    <Button
      label={t('post.title')}
      icon="add"
      isWrite
      isDisabled={Boolean(restrictedUntil)}
      onPress={startNewOrder}
    />
  )
}
