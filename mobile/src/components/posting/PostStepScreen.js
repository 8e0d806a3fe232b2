import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { StackHeader } from '@/src/components/common/Header'
import { StepIndicator } from '@/src/components/common/Progress'
import { Screen } from '@/src/components/common/Screen'
import { Text } from '@/src/components/common/Text'
import { colors, spacing } from '@/src/config/theme'
import { STEP_ROUTES } from './startPosting'

const STEPS = Object.keys(STEP_ROUTES)

/** The frame of one step. Each step is a route, so the system's back gesture goes back one step. */
export function PostStepScreen({ step, footer, children }) {
  const { t } = useTranslation()
  const stepIndex = STEPS.indexOf(step)
  const position = (
    <Text variant="strong" color={colors.textMutedOnHeader} style={styles.position}>
      {stepIndex + 1} / {STEPS.length}
    </Text>
  )
  const header = (
    <StackHeader title={t('post.title')} trailing={position}>
      <StepIndicator
        labels={STEPS.map((name) => t(`post.steps.${name}`))}
        currentIndex={stepIndex}
      />
    </StackHeader>
  )
  return (
    <Screen header={header} footer={footer}>
      {children}
    </Screen>
  )
}

const styles = StyleSheet.create({
  position: { paddingHorizontal: spacing.md },
})
