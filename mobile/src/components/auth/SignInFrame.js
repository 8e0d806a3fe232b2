import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { TextButton } from '@/src/components/common/Button'
import { ConnectionBar } from '@/src/components/common/ConnectionBar'
import { Excavator } from '@/src/components/common/Excavator'
import { Column, Row } from '@/src/components/common/Layout'
import { Heading, Text } from '@/src/components/common/Text'
import { LANGUAGE_NAMES } from '@/src/config/i18n'
import { colors, radii, spacing } from '@/src/config/theme'
import { useIsCompactScreen } from '@/src/hooks/useIsCompactScreen'

// Keeps the button below the focused input clear of the keyboard.
const KEYBOARD_CLEARANCE = 120

/** The branded page around each step of sign-in. */
export function SignInFrame({ children }) {
  const { t, i18n } = useTranslation()
  const insets = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const isCompactScreen = useIsCompactScreen()
  const otherLanguage = i18n.language === 'ko' ? 'en' : 'ko'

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
          <Heading variant={isCompactScreen ? 'title' : 'hero'} color={colors.textOnHeader}>
            {t('signIn.headline')}
          </Heading>
          <Text color={colors.textMutedOnHeader}>{t('signIn.tagline')}</Text>
        </Column>
        <View style={styles.picture}>
          <Excavator
            width={Math.min(width * 0.64, height * (isCompactScreen ? 0.16 : 0.28))}
            isOnHeader
          />
        </View>
        <Column gap="md" style={[styles.form, { paddingBottom: insets.bottom + spacing.sm }]}>
          {children}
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
