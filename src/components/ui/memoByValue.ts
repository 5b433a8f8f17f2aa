import { isEqualWith } from 'es-toolkit/predicate/isEqualWith';
import { isValidElement, memo, type ReactNode } from 'react';

/** An element refers to the whole component tree, so it must not be traversed. */
function compareElements(previous: unknown, next: unknown): boolean | undefined {
  return isValidElement(previous) ? previous === next : undefined;
}

/**
 * Like `memo`, but compares arrays and objects by value, such as inline `options` or a record that
 * was read again. Functions and elements are compared by identity. Type parameters are preserved.
 */
export function memoByValue<Props extends object>(
  Component: (props: Props) => ReactNode,
): (props: Props) => ReactNode {
  return memo(Component, (previous, next) => isEqualWith(previous, next, compareElements));
}
