import { useState } from "react";

import { useSubmit } from "./use-submit.js";

/** Combines a form's values with the result of `useSubmit`. */
export function bindForm({ values, storeValues, submission }) {
  function setValues(changedValues) {
    storeValues(changedValues);
    submission.clearFieldErrors(changedValues);
  }

  return {
    ...submission,
    values,
    setValues,

    /** Returns the props that connect a text input to the field `name`. */
    getTextProps: (name) => ({
      value: values[name],
      error: submission.fieldErrors[name],
      onChangeText: (text) => setValues({ [name]: text }),
    }),

    /** Returns the props that connect a choice control to the field `name`. */
    getChoiceProps: (name) => ({
      value: values[name],
      error: submission.fieldErrors[name],
      onChange: (value) => setValues({ [name]: value }),
    }),
  };
}

/** State for a short form that is not kept as a draft, such as one with a password. */
export function useForm({ initialValues, onSubmit, messagesByCode }) {
  const [values, setAllValues] = useState(initialValues);
  const submission = useSubmit(() => onSubmit(values), messagesByCode);
  return bindForm({
    values,
    submission,
    storeValues: (changedValues) => setAllValues((current) => ({ ...current, ...changedValues })),
  });
}
