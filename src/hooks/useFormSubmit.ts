import {useEffect, useRef, useState} from 'react';
import {get, type FieldValues, type Path, type UseFormReturn} from 'react-hook-form';
import {ApiError} from '../services/apiError';

/**
 * Validates `form`, then runs `save`. The server's field issues go to their fields; any other
 * failure is returned as `error`, for an ErrorBanner. After unmounting, it goes to `onLateFailure`.
 */
export function useFormSubmit<Input extends FieldValues, Output>(
  form: UseFormReturn<Input, unknown, Output>,
  save: (values: Output) => Promise<unknown>,
  onLateFailure?: (failure: Error) => void,
) {
  const [error, setError] = useState<Error | null>(null);
  const {isSubmitting} = form.formState;
  const isMounted = useRef(false);
  useEffect(() => {
    isMounted.current = true;
    return () => {
      isMounted.current = false;
    };
  }, []);

  function showFailure(failure: Error) {
    if (!isMounted.current) {
      onLateFailure?.(failure);
      return;
    }
    const issues = failure instanceof ApiError ? failure.issues : [];
    const fieldIssues = issues.filter(issue => get(form.getValues(), issue.path) !== undefined);
    for (const {path, message} of fieldIssues) {
      form.setError(path as Path<Input>, {message}, {shouldFocus: true});
    }
    setError(fieldIssues.length === 0 ? failure : null);
  }

  function submit() {
    if (!isSubmitting) {
      setError(null);
      void form.handleSubmit(values => save(values).catch(showFailure))();
    }
  }

  return {submit, isSubmitting, error};
}
