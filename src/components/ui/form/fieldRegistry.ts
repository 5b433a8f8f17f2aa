import { sortBy } from 'es-toolkit/array/sortBy';
import { createContext, type RefObject } from 'react';
import type { TextInput, View } from 'react-native';

export interface RegisteredField {
  name: string;
  containerRef: RefObject<View | null>;
  inputRef?: RefObject<TextInput | null>;
}

interface MeasuredField extends RegisteredField {
  x: number;
  y: number;
}

export interface FieldRegistry {
  /** Returns the function that unregisters the field. */
  registerField: (field: RegisteredField) => () => void;
  focusNextField: (name: string) => Promise<void>;
}

export const FieldRegistryContext = createContext<FieldRegistry | null>(null);

/** Returns `fields` in reading order, which differs from mount order once a section is expanded. */
export async function measureFields(
  fields: Iterable<RegisteredField>,
  formView: View | null,
): Promise<MeasuredField[]> {
  if (!formView) return [];
  const measuredFields = await Promise.all(
    [...fields].map((field) => measureField(field, formView)),
  );
  return sortBy(measuredFields, ['y', 'x']);
}

function measureField(field: RegisteredField, formView: View): Promise<MeasuredField> {
  return new Promise((resolve) => {
    field.containerRef.current?.measureLayout(formView, (x, y) => resolve({ ...field, x, y }));
  });
}
