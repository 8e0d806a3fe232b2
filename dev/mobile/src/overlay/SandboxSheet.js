import { BottomSheet } from '@/src/components/common/BottomSheet'
import { Button } from '@/src/components/common/Button'
import { Text } from '@/src/components/common/Text'
import { useSandboxStore } from '../fakeBilling'
import { getText } from '../texts'

const OUTCOME_VARIANTS = { succeed: 'primary', cancel: 'outline', fail: 'danger' }

/** Stands in for the store's payment sheet. */
export function SandboxSheet() {
  const resolveOutcome = useSandboxStore((state) => state.resolveOutcome)
  if (!resolveOutcome) return null

  const buttons = Object.entries(OUTCOME_VARIANTS).map(([outcome, variant]) => (
    <Button
      key={outcome}
      label={getText(outcome)}
      variant={variant}
      onPress={() => resolveOutcome(outcome)}
    />
  ))
  return (
    <BottomSheet
      title={getText('sandboxTitle')}
      footer={buttons}
      onClose={() => resolveOutcome('cancel')}
    >
      <Text>{getText('sandboxText')}</Text>
    </BottomSheet>
  )
}
