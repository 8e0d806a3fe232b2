import { useState } from 'react'
import { hasErrors } from '@/src/utils/validation'

/**
 * Shows no error until the first submit, and from then on shows each as the user types.
 * @param {() => Record<string, string | undefined>} getErrors
 */
export function useValidation(getErrors) {
  const [submitCount, setSubmitCount] = useState(0)

  /** Returns a press handler that calls `onValid` only when there is no error. */
  function handleSubmit(onValid, onInvalid) {
    return () => {
      setSubmitCount((count) => count + 1)
      const errors = getErrors()
      if (hasErrors(errors)) onInvalid?.(errors)
      else onValid()
    }
  }

  return { errors: submitCount > 0 ? getErrors() : {}, handleSubmit }
}

/** A form's values with `useValidation`. `getFieldProps(name)` connects a field to them. */
export function useForm(initialValues, validate) {
  const [firstValues] = useState(initialValues)
  const [values, setValues] = useState(initialValues)
  const { errors, handleSubmit } = useValidation(() => validate(values))

  function getFieldProps(name) {
    return {
      value: values[name],
      error: errors[name],
      onChange: (value) => setValues((current) => ({ ...current, [name]: value })),
    }
  }

  const isChanged = JSON.stringify(values) !== JSON.stringify(firstValues)
  return { values, isChanged, getFieldProps, handleSubmit }
}
