import { useTranslation } from 'react-i18next'
import { updateAccount } from '@/src/api/account'
import { Field } from '@/src/components/common/Field'
import { FormScreen } from '@/src/components/common/FormScreen'
import { Text } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { useAccount } from '@/src/hooks/useAccount'
import { useAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { DisplayNameField, validateDisplayName } from './DisplayNameField'

export function AccountScreen() {
  const { t } = useTranslation()
  const account = useAccount()
  const form = useForm(
    { displayName: account.displayName, phone: account.phone ?? '' },
    (values) => ({
      displayName: validateDisplayName(values.displayName),
    }),
  )
  const saving = useAction(
    () => updateAccount({ ...form.values, phone: form.values.phone.trim() || null }),
    { successMessage: t('common.saved') },
  )
  // The server knows the numbering plan, so the form leaves the number's check to it.
  const isPhoneInvalid = Boolean(saving.error?.fields?.phone)

  return (
    <FormScreen
      title={t('account.title')}
      form={form}
      action={saving}
      error={isPhoneInvalid ? null : saving.error}
    >
      <DisplayNameField {...form.getFieldProps('displayName')} />
      <TextField
        label={t('account.phone')}
        hint={t('account.phoneHint')}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
        placeholder="010-0000-0000"
        {...form.getFieldProps('phone')}
        error={isPhoneInvalid ? t('account.phoneInvalid') : undefined}
      />
      <Field label={t('account.signInDestination')}>
        <Text>{account.signInDestination}</Text>
      </Field>
    </FormScreen>
  )
}
