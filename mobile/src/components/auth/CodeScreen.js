import { Redirect, router, useLocalSearchParams } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useAdapters } from '@/src/adapters/context'
import { createSession, requestCode } from '@/src/api/auth'
import { getErrorText } from '@/src/api/errors'
import { ErrorBanner } from '@/src/components/common/Banner'
import { Button, TextButton } from '@/src/components/common/Button'
import { Row } from '@/src/components/common/Layout'
import { TextField } from '@/src/components/common/TextField'
import limits from '@/src/config/limits.json'
import { useAction } from '@/src/hooks/useAction'
import { startSession } from '@/src/session/lifecycle'
import { extractDigits } from '@/src/utils/formatNumbers'
import { goBack } from '@/src/utils/navigation'
import { SignInFrame } from './SignInFrame'

export function CodeScreen() {
  const { channel, destination = '', challengeId } = useLocalSearchParams()
  const { t, i18n } = useTranslation()
  const adapters = useAdapters()
  const [code, setCode] = useState('')

  const signingIn = useAction(async (typedCode) => {
    await startSession(adapters, await createSession({ challengeId, code: typedCode }))
  })
  const resending = useAction(() => requestCode({ channel, destination, locale: i18n.language }), {
    successMessage: t('signIn.codeResent'),
    onSuccess(challenge) {
      router.setParams(challenge)
      setCode('')
      signingIn.reset()
    },
  })

  function changeCode(text) {
    const digits = extractDigits(text).slice(0, limits.SIGN_IN_CODE_LENGTH)
    setCode(digits)
    if (digits !== code && digits.length === limits.SIGN_IN_CODE_LENGTH) signingIn.run(digits)
  }

  if (!challengeId) return <Redirect href="/sign-in" />
  return (
    <SignInFrame>
      <TextField
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeSentTo', { destination: destination.trim() })}
        error={signingIn.error && getErrorText(signingIn.error)}
        variant="title"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        value={code}
        onChange={changeCode}
      />
      <ErrorBanner error={resending.error} />
      <Button
        label={t('signIn.submit')}
        isWrite
        isDisabled={code.length < limits.SIGN_IN_CODE_LENGTH}
        isLoading={signingIn.isPending}
        onPress={() => signingIn.run(code)}
      />
      <Row isSpread wraps>
        <TextButton label={t(`signIn.${channel}.edit`)} onPress={goBack} />
        <TextButton
          label={t('signIn.resend')}
          isDisabled={resending.isPending}
          onPress={resending.run}
        />
      </Row>
    </SignInFrame>
  )
}
