import { useQuery } from '@tanstack/react-query'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { signInMethodsQuery } from '@/src/api/auth'
import { TextButton } from '@/src/components/common/Button'
import { ConnectionBar } from '@/src/components/common/ConnectionBar'
import { Excavator } from '@/src/components/common/Excavator'
import { Column, Row } from '@/src/components/common/Layout'
import { QueryFallback } from '@/src/components/common/QueryFallback'
import { Heading, Text } from '@/src/components/common/Text'
import { LANGUAGE_NAMES } from '@/src/config/i18n'
import { colors, radii, spacing } from '@/src/config/theme'
import { CodeForm } from './CodeForm'
import { DestinationForm } from './DestinationForm'

// Keeps the button below the focused input clear of the keyboard.
const KEYBOARD_CLEARANCE = 120

export function SignInScreen() {
  const { t, i18n } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const methodsQuery = useQuery(signInMethodsQuery)
  const [codeRequest, setCodeRequest] = useState(null)
  const [challengeId, setChallengeId] = useState(null)
  const otherLanguage = i18n.language === 'ko' ? 'en' : 'ko'

  function showCodeForm(sentRequest, sentChallengeId) {
    setCodeRequest(sentRequest)
    setChallengeId(sentChallengeId)
  }

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      <ConnectionBar />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Column gap="sm" style={styles.introduction}>
          <Row isSpread>
            <Text variant="title" color={colors.accent}>
              {t('common.appName')}
            </Text>
            <TextButton
              label={LANGUAGE_NAMES[otherLanguage]}
              color={colors.textMutedOnHeader}
              onPress={() => i18n.changeLanguage(otherLanguage)}
            />
          </Row>
          <Heading variant="hero" color={colors.textOnHeader}>
            {t('signIn.headline')}
          </Heading>
          <Text color={colors.textMutedOnHeader}>{t('signIn.tagline')}</Text>
        </Column>
        <View style={styles.picture}>
          <Excavator width={Math.min(width * 0.64, height * 0.28)} isOnHeader />
        </View>
        <Column gap="md" style={[styles.form, { paddingBottom: insets.bottom + spacing.sm }]}>
          {!methodsQuery.data && <QueryFallback query={methodsQuery} cardCount={1} />}
          {methodsQuery.data && !challengeId && (
            <DestinationForm
              channels={methodsQuery.data.channels}
              previousRequest={codeRequest}
              onCodeSent={showCodeForm}
            />
          )}
          {challengeId && (
            <CodeForm
              key={challengeId}
              codeRequest={codeRequest}
              challengeId={challengeId}
              onCodeSent={showCodeForm}
              onEditDestination={() => setChallengeId(null)}
            />
          )}
        </Column>
      </KeyboardAwareScrollView>
    </View>
  )
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.header },
  content: { flexGrow: 1 },
  introduction: { flexGrow: 1, padding: spacing.xl },
  picture: { alignItems: 'flex-end', paddingRight: spacing.xl, marginBottom: -spacing.sm },
  form: {
    padding: spacing.lg,
    paddingTop: spacing.xl,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
})
