import { useEffect, useEffectEvent } from 'react';
import { useForm } from 'react-hook-form';
import { useDispatch } from 'react-redux';

/** react-hook-form's `useForm`, which also dispatches `updateDraft(values)` at each change so typed text is never lost. */
export function useDraftForm(formOptions, updateDraft) {
  const dispatch = useDispatch();
  const form = useForm(formOptions);
  const { subscribe } = form;
  const saveValues = useEffectEvent((values) => dispatch(updateDraft({ ...values })));

  useEffect(
    () => subscribe({ formState: { values: true }, callback: ({ values }) => saveValues(values) }),
    [subscribe],
  );

  return form;
}
