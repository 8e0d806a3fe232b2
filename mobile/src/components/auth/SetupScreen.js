import { useTranslation } from 'react-i18next'
import { updateAccount } from '@/src/api/account'
import { ErrorBanner } from '@/src/components/common/Banner'
import { Button, TextButton } from '@/src/components/common/Button'
import { OptionCard } from '@/src/components/common/Card'
import { Field } from '@/src/components/common/Field'
import { IconCircle } from '@/src/components/common/IconCircle'
import { FormBody, Screen } from '@/src/components/common/Screen'
import { Heading, MutedText, Text } from '@/src/components/common/Text'
import { DisplayNameField, validateDisplayName } from '@/src/components/settings/DisplayNameField'
import { BrandHeader } from '@/src/components/shell/BrandHeader'
import { colors } from '@/src/config/theme'
import { useAction } from '@/src/hooks/useAction'
import { useForm } from '@/src/hooks/useForm'
import { useSignOut } from '@/src/hooks/useSignOut'

const ROLE_ICONS = { client: 'clipboard', operator: 'construct' }

export function SetupScreen() {
  const { t, i18n } = useTranslation()
  const { values, getFieldProps, handleSubmit } = useForm(
    { activeRole: 'client', displayName: '' },
    ({ displayName }) => ({ displayName: validateDisplayName(displayName) }),
  )
  const saving = useAction(() => updateAccount({ ...values, locale: i18n.language }))
  const signingOut = useSignOut()
  const roleField = getFieldProps('activeRole')

  const header = (
    <BrandHeader>
      <Heading variant="title" color={colors.textOnHeader}>
        {t('setup.title')}
      </Heading>
    </BrandHeader>
  )
  const footer = (
    <>
      <ErrorBanner error={saving.error ?? signingOut.error} />
      <Button
        label={t('setup.start')}
        isWrite
        isLoading={saving.isPending}
        onPress={handleSubmit(saving.run)}
      />
    </>
  )

  return (
    <Screen header={header} footer={footer}>
      <FormBody>
        <DisplayNameField {...getFieldProps('displayName')} />
        <Field label={t('setup.roleLabel')} hint={t('setup.roleHint')}>
          {Object.entries(ROLE_ICONS).map(([role, icon]) => (
            <OptionCard
              key={role}
              isSelected={role === roleField.value}
              onPress={() => roleField.onChange(role)}
              leading={<IconCircle icon={icon} tone="warning" />}
            >
              <Text variant="heading">{t(`setup.${role}.title`)}</Text>
              <MutedText>{t(`setup.${role}.text`)}</MutedText>
            </OptionCard>
          ))}
        </Field>
        <TextButton label={t('setup.otherAccount')} onPress={signingOut.run} />
      </FormBody>
    </Screen>
  )
}
