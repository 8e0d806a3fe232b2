import { useTranslation } from 'react-i18next'
import { useAdapters } from '@/src/adapters/context'
import { deleteAccount } from '@/src/api/account'
import { Banner } from '@/src/components/common/Banner'
import { ActionSheet } from '@/src/components/common/Sheet'
import { Text } from '@/src/components/common/Text'
import { useAccount } from '@/src/hooks/useAccount'
import { useSheetAction } from '@/src/hooks/useAction'
import { useSignOut } from '@/src/hooks/useSignOut'
import { endSession } from '@/src/session/lifecycle'

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation()
  const signingOut = useSignOut()
  return (
    <ActionSheet
      title={t('settings.signOutTitle')}
      confirmLabel={t('settings.signOut')}
      action={signingOut}
      onClose={onClose}
    >
      <Text>{t('settings.signOutText')}</Text>
    </ActionSheet>
  )
}

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const { operatorProfile } = useAccount()

  async function deleteAndSignOut() {
    await deleteAccount()
    await endSession(adapters)
  }
  const deleting = useSheetAction(deleteAndSignOut, t('deletion.done'), onClose)

  return (
    <ActionSheet
      title={t('deletion.title')}
      confirmLabel={t('deletion.confirm')}
      action={deleting}
      isDestructive
      onClose={onClose}
    >
      <Text>{t('deletion.text')}</Text>
      {operatorProfile && <Banner text={t('deletion.subscription')} />}
    </ActionSheet>
  )
}
