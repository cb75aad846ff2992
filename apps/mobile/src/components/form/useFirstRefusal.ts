import { useFormikContext } from 'formik';
import { useEffect, useEffectEvent } from 'react';

/** The refusals that a field has already answered for. Effects run in page order, so the first field wins. */
const answered = new WeakSet<object>();

/** Calls back after a refused submit, if this is the first field on the page with an error. */
export function useFirstRefusal(error: string | undefined, onFirst: () => void) {
  const { errors, isSubmitting, submitCount } = useFormikContext();
  const answer = useEffectEvent(() => {
    if (!error || answered.has(errors)) return;
    answered.add(errors);
    onFirst();
  });
  useEffect(() => {
    if (submitCount > 0 && !isSubmitting) answer();
  }, [submitCount, isSubmitting]);
}
