import { useIsFocused } from 'expo-router'
import { ErrorBanner } from './Banner'
import { BottomSheet } from './BottomSheet'
import { Button } from './Button'

/**
 * A screen's bottom sheet, open while it is mounted. It hides while another screen covers its own,
 * so the state of its parent, such as a typed bid, is there when the user comes back.
 */
export function Sheet(props) {
  return <BottomSheet isVisible={useIsFocused()} {...props} />
}

/** A sheet that confirms one write. `action` comes from `useAction`. */
export function ActionSheet({
  action,
  confirmLabel,
  onConfirm = action.run,
  isDestructive,
  isConfirmDisabled,
  ...sheetProps
}) {
  const footer = (
    <>
      <ErrorBanner error={action.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isWrite
        isLoading={action.isPending}
        isDisabled={isConfirmDisabled}
        onPress={onConfirm}
      />
    </>
  )
  return <Sheet footer={footer} {...sheetProps} />
}
