import { useIsFocused } from 'expo-router'
import { useRef } from 'react'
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

/**
 * A sheet that confirms one write with the button `confirmLabel`. `action` comes from `useAction`.
 * The sheet stays open during the write, so that a failure has somewhere to show.
 * `revealsEnd` scrolls to a required last field, which a small screen may hide.
 */
export function ActionSheet({
  action,
  confirmLabel,
  onConfirm = action.run,
  isDestructive,
  isConfirmDisabled,
  revealsEnd,
  onClose,
  ...sheetProps
}) {
  const scrollRef = useRef(null)

  function confirm() {
    if (revealsEnd) scrollRef.current?.scrollToEnd()
    onConfirm()
  }

  const footer = confirmLabel && (
    <>
      <ErrorBanner error={action.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isWrite
        isLoading={action.isPending}
        isDisabled={isConfirmDisabled}
        onPress={confirm}
      />
    </>
  )
  return (
    <Sheet
      footer={footer}
      scrollRef={scrollRef}
      onClose={() => action.isPending || onClose()}
      {...sheetProps}
    />
  )
}
