import type { FormikState } from "formik";

/** A field that is still empty complains only once the form has been submitted. */
export const shownError = <Values, Field extends keyof Values>(
  form: FormikState<Values>,
  field: Field,
) => (form.submitCount > 0 || form.values[field] ? form.errors[field] : undefined);
