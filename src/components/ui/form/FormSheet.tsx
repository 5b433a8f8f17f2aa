import { type ReactElement, type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import { type Action, Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { Sheet } from '../overlay/Sheet';
import { Form } from './Form';
import { SubmitButton, type SubmitButtonProps } from './SubmitButton';

interface FormSheetProps<Values> extends SubmitButtonProps<Values> {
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
  ...submitProps
}: FormSheetProps<Values>): ReactElement {
  const scrollRef = useRef<ScrollView>(null);
  const footer = (
    <ButtonRow>
      {destructiveAction && <Button variant="danger" {...destructiveAction} />}
      <SubmitButton form={form} {...submitProps} />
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
