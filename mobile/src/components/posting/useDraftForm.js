import { useValidation } from '@/src/hooks/useForm'
import { updateDraft, useDraftStore } from '@/src/stores/draftStore'
import { getServerNow } from '@/src/utils/serverClock'

/** `useForm` for one step of the draft, whose values live in the store. */
export function useDraftForm(validateStep) {
  const draft = useDraftStore((state) => state.draft)
  const { errors, handleSubmit } = useValidation(() => validateStep(draft, getServerNow()))

  function getFieldProps(name) {
    return {
      value: draft[name],
      error: errors[name],
      onChange: (value) => updateDraft({ [name]: value }),
    }
  }

  return { draft, errors, getFieldProps, handleSubmit }
}
