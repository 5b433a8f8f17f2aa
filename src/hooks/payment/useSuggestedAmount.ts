import type { FormikContextType } from 'formik';
import { useEffect, useRef } from 'react';

/** Keeps the form value `amountMinor` equal to `suggestedText`, unless the user has typed another. */
export function useSuggestedAmount<Values extends { amountMinor: string }>(
  { values, setFieldValue }: FormikContextType<Values>,
  suggestedText: string,
): void {
  const previousTextRef = useRef(suggestedText);

  useEffect(() => {
    if (suggestedText === previousTextRef.current) return;
    if (values.amountMinor === previousTextRef.current)
      void setFieldValue('amountMinor', suggestedText);
    previousTextRef.current = suggestedText;
  }, [suggestedText, values.amountMinor, setFieldValue]);
}
