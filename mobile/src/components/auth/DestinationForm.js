import { router } from 'expo-router'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { requestCode } from '@/src/api/auth'
import { ErrorBanner } from '@/src/components/common/Banner'
import { Button, TextButton } from '@/src/components/common/Button'
import { Column, Row } from '@/src/components/common/Layout'
import { SegmentedControl } from '@/src/components/common/SegmentedControl'
import { MutedText } from '@/src/components/common/Text'
import { TextField } from '@/src/components/common/TextField'
import { colors, spacing } from '@/src/config/theme'
import { useAction } from '@/src/hooks/useAction'

const INPUT_PROPS = {
  sms: {
    icon: 'call-outline',
    inputMode: 'tel',
    autoComplete: 'tel',
    placeholder: '010-0000-0000',
  },
  email: {
    icon: 'mail-outline',
    inputMode: 'email',
    autoComplete: 'email',
    placeholder: 'name@example.com',
  },
}

export function DestinationForm({ channels }) {
  const { t, i18n } = useTranslation()
  const [channel, setChannel] = useState(channels[0])
  const [destinations, setDestinations] = useState({})
  const destination = destinations[channel] ?? ''

  const sending = useAction(async () => {
    const { challengeId } = await requestCode({ channel, destination, locale: i18n.language })
    router.push({ pathname: '/sign-in/code', params: { channel, destination, challengeId } })
  })
  const isDestinationInvalid = Boolean(sending.error?.fields?.destination)

  function changeChannel(nextChannel) {
    sending.reset()
    setChannel(nextChannel)
  }

  return (
    <>
      {channels.length > 1 && (
        <SegmentedControl
          options={channels}
          getLabel={(option) => t(`signIn.${option}.channel`)}
          value={channel}
          onChange={changeChannel}
        />
      )}
      <TextField
        {...INPUT_PROPS[channel]}
        label={t(`signIn.${channel}.label`)}
        isLabelHidden
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        value={destination}
        error={isDestinationInvalid ? t(`signIn.${channel}.invalid`) : undefined}
        onChange={(text) => setDestinations({ ...destinations, [channel]: text })}
        onSubmitEditing={() => sending.run()}
      />
      {!isDestinationInvalid && <ErrorBanner error={sending.error} />}
      <Button
        label={t('signIn.sendCode')}
        isWrite
        isLoading={sending.isPending}
        onPress={sending.run}
      />
      <Column>
        <MutedText variant="caption" isCentered>
          {t('signIn.agreement')}
        </MutedText>
        <Row wraps style={styles.links}>
          {['terms', 'privacy'].map((name) => (
            <TextButton
              key={name}
              label={t(`legal.${name}.title`)}
              color={colors.textMuted}
              onPress={() => router.push(`/legal/${name}`)}
            />
          ))}
        </Row>
      </Column>
    </>
  )
}

const styles = StyleSheet.create({
  links: { justifyContent: 'center', columnGap: spacing.lg, rowGap: 0 },
})
