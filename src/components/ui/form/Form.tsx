import { type FormikContextType, FormikProvider, getIn } from 'formik';
import {
  type ReactElement,
  type ReactNode,
  type RefObject,
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
} from 'react';
import { Keyboard, type ScrollView, StyleSheet, View } from 'react-native';

import { spacing } from '../../../theme/tokens';
import {
  type FieldRegistry,
  FieldRegistryContext,
  measureFields,
  type RegisteredField,
} from './fieldRegistry';

interface FormProps<Values> {
  form: FormikContextType<Values>;
  /** The scroll view whose content starts with this form. */
  scrollRef?: RefObject<Pick<ScrollView, 'scrollTo'> | null>;
  children: ReactNode;
}

/** Keeps the title of the invalid field's card in view. */
const ERROR_SCROLL_MARGIN = 56;

/** Binds the fields inside it to `form`, moves focus on Next, and scrolls to the first error. */
export function Form<Values>({ form, scrollRef, children }: FormProps<Values>): ReactElement {
  const viewRef = useRef<View>(null);
  const fieldsRef = useRef(new Set<RegisteredField>());

  const registry = useMemo<FieldRegistry>(
    () => ({
      registerField: (field) => {
        fieldsRef.current.add(field);
        return () => fieldsRef.current.delete(field);
      },
      focusNextField: async (name) => {
        const fields = await measureFields(fieldsRef.current, viewRef.current);
        const laterFields = fields.slice(fields.findIndex((field) => field.name === name) + 1);
        const nextInput = laterFields.find((field) => field.inputRef)?.inputRef?.current;
        if (nextInput) nextInput.focus();
        else Keyboard.dismiss();
      },
    }),
    [],
  );

  const scrollToFirstError = useEffectEvent(async () => {
    if (form.isValid) return;
    const fields = await measureFields(fieldsRef.current, viewRef.current);
    const invalidField = fields.find((field) => getIn(form.errors, field.name) !== undefined);
    if (invalidField)
      scrollRef?.current?.scrollTo({ y: Math.max(0, invalidField.y - ERROR_SCROLL_MARGIN) });
  });

  useEffect(() => {
    if (form.submitCount > 0 && !form.isSubmitting) void scrollToFirstError();
  }, [form.submitCount, form.isSubmitting]);

  return (
    <FormikProvider value={form}>
      <FieldRegistryContext value={registry}>
        <View ref={viewRef} collapsable={false} style={styles.form}>
          {children}
        </View>
      </FieldRegistryContext>
    </FormikProvider>
  );
}

const styles = StyleSheet.create({
  form: { gap: spacing.md },
});
