import { isRefusal } from '@printmarket/contract'
import { type FieldPath, type FieldValues, get, type UseFormReturn } from 'react-hook-form'

/** Puts a refusal beside the fields that it names. Anything else becomes the form's `errors.root`. */
export function showRefusal<Values extends FieldValues>(
  form: Pick<UseFormReturn<Values>, 'setError' | 'getValues'>,
  error: Error,
): void {
  if (!isRefusal(error, 'invalid_input')) return form.setError('root', { message: error.message })
  for (const [field, message] of Object.entries(error.facts.fields)) {
    const isTyped = typeof get(form.getValues(), field) === 'string'
    form.setError(
      isTyped ? (field as FieldPath<Values>) : 'root',
      { message },
      { shouldFocus: isTyped },
    )
  }
}
