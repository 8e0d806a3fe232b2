import { StyleSheet } from 'react-native'
import { spacing } from '@/src/config/theme'
import { IconButton } from './Button'
import { Row } from './Layout'

/** Minus and plus buttons for the right edge of an input frame. */
export function Stepper({ decreaseLabel, increaseLabel, onStep }) {
  return (
    <Row gap={null} style={styles.stepper}>
      <IconButton
        icon="remove-circle-outline"
        size={30}
        label={decreaseLabel}
        onPress={() => onStep(-1)}
      />
      <IconButton
        icon="add-circle-outline"
        size={30}
        label={increaseLabel}
        onPress={() => onStep(1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({
  stepper: { marginRight: -spacing.md },
})
