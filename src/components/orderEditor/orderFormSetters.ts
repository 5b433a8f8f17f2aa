import type { FormikHelpers } from 'formik';

import type { OrderFormValues } from '../../domain/forms/orderForm';

// Formik's context changes with every key, so the memoized sections take its setters as props.
export type SetValues = FormikHelpers<OrderFormValues>['setValues'];
export type SetFieldValue = FormikHelpers<OrderFormValues>['setFieldValue'];
