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

/**
 * A sheet that confirms one write with the button `confirmLabel`. `action` comes from `useAction`.
 * The sheet stays open during the write, so that a failure has somewhere to show.
 * `form` comes from `useForm`, and is validated before the write.
 */
export function ActionSheet({
  action,
  confirmLabel,
  isDestructive,
  isConfirmDisabled,
  form,
  onClose,
  ...sheetProps
}) {
  const footer = confirmLabel && (
    <>
      <ErrorBanner error={action.error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isWrite
        isLoading={action.isPending}
        isDisabled={isConfirmDisabled}
        onPress={form ? form.handleSubmit(action.run) : action.run}
      />
    </>
  )
  return (
    <Sheet
      footer={footer}
      hasChanges={form?.isChanged}
      onClose={() => action.isPending || onClose()}
      {...sheetProps}
    />
  )
}
