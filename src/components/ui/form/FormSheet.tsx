import type { FormikContextType } from 'formik';
import { type ReactElement, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { type Action, Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../overlay/Sheet';
import { Form } from './Form';
import { SubmitButton, type SubmitOptions } from './SubmitButton';

interface FormSheetProps<Values> extends SubmitOptions {
  form: FormikContextType<Values>;
  title: string;
  subtitle?: string;
  /** Defaults to `form.dirty`. */
  hasUnsavedChanges?: boolean;
  destructiveAction?: Action;
  onClose: () => void;
  children: ReactNode;
}

export function FormSheet<Values>({
  form,
  title,
  subtitle,
  hasUnsavedChanges = form.dirty,
  destructiveAction,
  onClose,
  children,
  ...submitOptions
}: FormSheetProps<Values>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const footer = (
    <ButtonRow>
      {destructiveAction && <Button variant="danger" {...destructiveAction} />}
      <SubmitButton
        {...submitOptions}
        isSubmitting={form.isSubmitting}
        onSubmit={form.submitForm}
      />
    </ButtonRow>
  );

  return (
    <Sheet
      title={title}
      subtitle={subtitle}
      hasUnsavedChanges={hasUnsavedChanges}
      footer={footer}
      scrollRef={scrollRef}
      onClose={onClose}
    >
      <Form form={form} scrollRef={scrollRef}>
        {children}
      </Form>
    </Sheet>
  );
}
