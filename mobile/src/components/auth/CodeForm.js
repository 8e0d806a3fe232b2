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

export function CodeForm({ codeRequest, challengeId, onCodeSent, onEditDestination }) {
  const { t } = useTranslation()
  const adapters = useAdapters()
  const [code, setCode] = useState('')

  const signingIn = useAction(async (typedCode) => {
    await startSession(adapters, await createSession({ challengeId, code: typedCode }))
  })
  const resending = useAction(() => requestCode(codeRequest), {
    successMessage: t('signIn.codeResent'),
    onSuccess: (challenge) => onCodeSent(codeRequest, challenge.challengeId),
  })

  function changeCode(text) {
    const digits = extractDigits(text).slice(0, limits.SIGN_IN_CODE_LENGTH)
    setCode(digits)
    if (digits !== code && digits.length === limits.SIGN_IN_CODE_LENGTH) signingIn.run(digits)
  }

  return (
    <>
      <TextField
        label={t('signIn.codeLabel')}
        hint={t('signIn.codeSentTo', { destination: codeRequest.destination.trim() })}
        error={signingIn.error && getErrorText(signingIn.error)}
        variant="title"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        placeholder="000000"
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
        <TextButton label={t(`signIn.${codeRequest.channel}.edit`)} onPress={onEditDestination} />
        <TextButton
          label={t('signIn.resend')}
          isDisabled={resending.isPending}
          onPress={resending.run}
        />
      </Row>
    </>
  )
}
