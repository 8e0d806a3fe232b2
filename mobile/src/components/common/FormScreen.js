import { useNavigation } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { goBack } from '@/src/utils/navigation'
import { ErrorBanner } from './Banner'
import { Button } from './Button'
import { StackHeader } from './Header'
import { FormBody, Screen } from './Screen'
import { Sheet } from './Sheet'
import { Text } from './Text'

function DiscardSheet({ onDiscard, onClose }) {
  const { t } = useTranslation()
  const footer = (
    <>
      <Button label={t('discard.keep')} onPress={onClose} />
      <Button label={t('discard.confirm')} variant="outline" onPress={onDiscard} />
    </>
  )
  return (
    <Sheet title={t('discard.title')} footer={footer} onClose={onClose}>
      <Text>{t('discard.text')}</Text>
    </Sheet>
  )
}

/**
 * A screen that edits `form` (from `useForm`) and saves it with `action` (from `useAction`).
 * It closes once `isDone`, by default after the save, and asks before it drops unsaved changes.
 */
export function FormScreen({
  title,
  form,
  action,
  submitLabel,
  isDone = action.isSuccess,
  error = action.error,
  clearance,
  children,
}) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [blockedNavigation, setBlockedNavigation] = useState(null)

  usePreventRemove(form.isChanged && !isDone, ({ data }) => setBlockedNavigation(data.action))
  useEffect(() => {
    if (isDone) goBack()
  }, [isDone])

  const footer = (
    <>
      <ErrorBanner error={error} />
      <Button
        label={submitLabel ?? t('common.save')}
        isWrite
        isLoading={action.isPending}
        onPress={form.handleSubmit(action.run)}
      />
    </>
  )

  return (
    <Screen header={<StackHeader title={title} />} footer={footer}>
      <FormBody clearance={clearance}>{children}</FormBody>
      {blockedNavigation && (
        <DiscardSheet
          onDiscard={() => navigation.dispatch(blockedNavigation)}
          onClose={() => setBlockedNavigation(null)}
        />
      )}
    </Screen>
  )
}
