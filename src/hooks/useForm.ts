import {
  setIn,
  useFormik,
  type FormikContextType,
  type FormikErrors,
  type FormikValues,
} from 'formik';
import type { TFunction } from 'i18next';
import { useEffect, useEffectEvent, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ValidationError, type Schema } from 'yup';

import { validation } from '../i18n/en/validation';

export interface FormOptions<Values, Output> {
  /** What the inputs hold; amounts and quantities are text. */
  initialValues: Values;
  /** Validates the values and casts them to `Output`; see `domain/forms/fields`. */
  schema: Schema<Output>;
  onSubmit: (output: Output) => Promise<void>;
}

function isValidationKey(message: string): message is keyof typeof validation {
  return message in validation;
}

function validateValues<Values>(
  schema: Schema,
  values: Values,
  t: TFunction,
): FormikErrors<Values> {
  try {
    // This runs for every key, and capturing the errors' stack traces would take half of its time.
    schema.validateSync(values, { abortEarly: false, disableStackTrace: true });
    return {};
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    let errors: FormikErrors<Values> = {};
    for (const { path = '', message, params } of error.inner) {
      const key = isValidationKey(message) ? message : 'invalid';
      errors = setIn(errors, path, t(`validation.${key}`, { max: params?.max }));
    }
    return errors;
  }
}

/** Formik with a Yup schema, translated errors, and one submission at a time. */
export function useForm<Values extends FormikValues, Output>({
  initialValues,
  schema,
  onSubmit,
}: FormOptions<Values, Output>): FormikContextType<Values> {
  const { t } = useTranslation();
  const isSubmittingRef = useRef(false);
  const form = useFormik({
    initialValues,
    validate: (values) => validateValues(schema, values, t),
    validateOnChange: false,
    onSubmit: async (values) => {
      if (isSubmittingRef.current) return;
      isSubmittingRef.current = true;
      await onSubmit(schema.validateSync(values)).finally(() => {
        isSubmittingRef.current = false;
      });
    },
  });

  // Formik's own validation is asynchronous, so it renders the form a second time for each key.
  const updateErrors = useEffectEvent((values: Values) =>
    form.setErrors(validateValues(schema, values, t)),
  );
  useEffect(() => updateErrors(form.values), [form.values]);

  return form;
}
