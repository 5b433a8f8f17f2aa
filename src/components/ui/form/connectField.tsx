import { type FieldHelperProps, useField } from 'formik';
import type { ReactElement, ReactNode } from 'react';

import { memoByValue } from '../memoByValue';
import { useFieldError } from './Field';

interface FieldState<Value> extends FieldHelperProps<Value> {
  value: Value;
  isInvalid: boolean;
}

export interface ConnectedProps<Value> {
  name: string;
  /** Supplied by `connectField`. */
  field: FieldState<Value>;
}

/**
 * Passes the state of the form value `name` to `Component` as `field`. Formik's hooks render their
 * component after a change to any value; `Component` renders only when its own props change.
 */
export function connectField<Props extends { name: string }>(
  Component: (props: Props) => ReactNode,
): (props: Omit<Props, 'field'> & { name: string }) => ReactElement {
  const MemoizedComponent = memoByValue(Component);

  return function ConnectedField(props) {
    const [{ value }, , helpers] = useField(props.name);
    const isInvalid = useFieldError(props.name) !== undefined;
    // TypeScript cannot infer that adding `field` to `Omit<Props, 'field'>` gives `Props`.
    return <MemoizedComponent {...(props as Props)} field={{ ...helpers, value, isInvalid }} />;
  };
}
