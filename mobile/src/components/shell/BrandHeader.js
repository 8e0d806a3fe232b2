import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { HeaderFrame } from '@/src/components/common/Header'
import { Text } from '@/src/components/common/Text'
import { colors, spacing } from '@/src/config/theme'

/** The header of a screen that has nothing to go back to. */
export function BrandHeader({ children }) {
  const { t } = useTranslation()
  const bar = (
    <Text variant="title" color={colors.accent} style={styles.brand}>
      {t('common.appName')}
    </Text>
  )
  return <HeaderFrame bar={bar}>{children}</HeaderFrame>
}

const styles = StyleSheet.create({
  brand: { flex: 1, paddingLeft: spacing.md },
})
