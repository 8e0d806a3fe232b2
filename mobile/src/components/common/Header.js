import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { colors, sizes, spacing } from '@/src/config/theme'
import { goBack } from '@/src/utils/navigation'
import { IconButton } from './Button'
import { Column, layoutStyles, Row } from './Layout'
import { Heading } from './Text'

/** The dark block at the top of every screen: one bar, and `children` below it. */
export function HeaderFrame({ bar, children }) {
  const insets = useSafeAreaInsets()
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      <Row gap={null} style={styles.bar}>
        {bar}
      </Row>
      {children && (
        <Column gap="md" style={styles.content}>
          {children}
        </Column>
      )}
    </View>
  )
}

export function HeaderButton(props) {
  return <IconButton color={colors.textOnHeader} {...props} />
}

export function StackHeader({ title, trailing, children }) {
  const { t } = useTranslation()
  const bar = (
    <>
      <HeaderButton icon="chevron-back" label={t('common.back')} onPress={goBack} />
      <Heading
        variant="navigation"
        color={colors.textOnHeader}
        numberOfLines={1}
        style={layoutStyles.flexible}
      >
        {title}
      </Heading>
      {trailing}
    </>
  )
  return <HeaderFrame bar={bar}>{children}</HeaderFrame>
}

const styles = StyleSheet.create({
  header: { backgroundColor: colors.header },
  bar: { minHeight: sizes.button, paddingHorizontal: spacing.xs },
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
})
