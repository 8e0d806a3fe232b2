import { Redirect, router, useIsFocused } from 'expo-router'
import { useTranslation } from 'react-i18next'
import { postOrder } from '@/src/api/orders'
import {
  AddressField,
  isAddressError,
  SUGGESTIONS_HEIGHT,
} from '@/src/components/common/AddressField'
import { ErrorBanner } from '@/src/components/common/Banner'
import { Button } from '@/src/components/common/Button'
import { FormBody } from '@/src/components/common/Screen'
import { TextField } from '@/src/components/common/TextField'
import limits from '@/src/config/limits.json'
import { useAction } from '@/src/hooks/useAction'
import { finishDraft, renewIdempotencyKey, useDraftStore } from '@/src/stores/draftStore'
import { toOrderInput } from '@/src/utils/orderDraft'
import { validateMachineStep, validateScheduleStep } from '@/src/utils/orderValidation'
import { hasErrors } from '@/src/utils/validation'
import { DraftSummaryCard } from './DraftSummaryCard'
import { FormErrorSummary } from './FormErrorSummary'
import { GasLineBanner } from './GasLineBanner'
import { PostStepScreen } from './PostStepScreen'
import { ScheduleFields } from './ScheduleFields'
import { STEP_ROUTES } from './startPosting'
import { UrgentTooLateBanner, useIsUrgentTooLate } from './UrgentTooLateBanner'
import { useDraftForm } from './useDraftForm'

function showPostedOrder(order) {
  finishDraft()
  router.dismissAll()
  router.push(`/orders/${order.id}`)
}

export function ScheduleStepScreen() {
  const { t } = useTranslation()
  const isFocused = useIsFocused()
  const { draft, errors, getFieldProps, handleSubmit } = useDraftForm(validateScheduleStep)
  const idempotencyKey = useDraftStore((state) => state.idempotencyKey)
  const isUrgentTooLate = useIsUrgentTooLate()
  const posting = useAction(() => postOrder(toOrderInput(draft), idempotencyKey), {
    successMessage: t('post.posted'),
    onSuccess: showPostedOrder,
    // An earlier attempt arrived after all. Posting again is now the user's deliberate choice.
    onConflict: renewIdempotencyKey,
  })

  // A change of type can leave the draft without the price that a General order needs.
  if (isFocused && hasErrors(validateMachineStep(draft))) {
    return <Redirect href={STEP_ROUTES.machine} />
  }

  const footer = (
    <>
      <FormErrorSummary errors={errors} />
      {!isAddressError(posting.error) && <ErrorBanner error={posting.error} />}
      <Button
        label={t('post.submit')}
        isWrite
        isDisabled={isUrgentTooLate}
        isLoading={posting.isPending}
        onPress={handleSubmit(posting.run)}
      />
    </>
  )

  return (
    <PostStepScreen step="schedule" footer={footer}>
      <FormBody clearance={SUGGESTIONS_HEIGHT}>
        {isUrgentTooLate && <UrgentTooLateBanner />}
        <DraftSummaryCard draft={draft} />
        <ScheduleFields orderType={draft.type} getFieldProps={getFieldProps} />
        <AddressField
          label={t('post.fields.siteAddress')}
          submitAction={posting}
          {...getFieldProps('siteAddress')}
        />
        <GasLineBanner />
        <TextField
          label={t('post.fields.description')}
          placeholder={t('post.descriptionPlaceholder')}
          multiline
          characterLimit={limits.MAX_DESCRIPTION_LENGTH}
          {...getFieldProps('description')}
        />
        <TextField
          label={t('post.fields.accessNote')}
          placeholder={t('post.accessNotePlaceholder')}
          hint={t('post.accessNoteHint')}
          {...getFieldProps('accessNote')}
        />
      </FormBody>
    </PostStepScreen>
  )
}
