import type { FormikContextType } from 'formik';
import { memo, type ReactElement, type ReactNode, useRef } from 'react';
import { StyleSheet } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useUnsavedChangesGuard } from '../../../hooks/useUnsavedChangesGuard';
import { size, spacing } from '../../../theme/tokens';
import { ActionBar } from '../layout/ActionBar';
import { Screen } from '../layout/Screen';
import { StackHeader, type StackHeaderProps } from '../layout/StackHeader';
import { Form } from './Form';
import { SubmitButton, type SubmitButtonProps, type SubmitOptions } from './SubmitButton';

interface FormScreenProps<Values> extends SubmitOptions, StackHeaderProps {
  form: FormikContextType<Values>;
  /** Defaults to `form.dirty`. */
  hasUnsavedChanges?: boolean;
  onDiscard?: () => unknown;
  children: ReactNode;
}

const ACTION_BAR_HEIGHT = size.button + 2 * spacing.md;

/** An editor screen. The submit button stays above the keyboard, and leaving with edits asks first. */
export function FormScreen<Values>({
  form,
  submitLabel,
  submitIcon,
  isSubmitDisabled,
  hasUnsavedChanges = form.dirty,
  onDiscard,
  children,
  ...headerProps
}: FormScreenProps<Values>): ReactElement {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  useUnsavedChangesGuard(hasUnsavedChanges && !form.isSubmitting, onDiscard);

  const footer = (
    <SubmitBar
      submitLabel={submitLabel}
      submitIcon={submitIcon}
      isSubmitDisabled={isSubmitDisabled}
      isSubmitting={form.isSubmitting}
      onSubmit={form.submitForm}
    />
  );

  return (
    <Screen header={<StackHeader backKind="close" {...headerProps} />} footer={footer}>
      <KeyboardAwareScrollView
        ref={scrollRef}
        bottomOffset={ACTION_BAR_HEIGHT + spacing.xxxl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.content}
      >
        <Form form={form} scrollRef={scrollRef}>
          {children}
        </Form>
      </KeyboardAwareScrollView>
    </Screen>
  );
}

const SubmitBar = memo(function SubmitBar(props: SubmitButtonProps): ReactElement {
  const insets = useSafeAreaInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <ActionBar>
        <SubmitButton {...props} />
      </ActionBar>
    </KeyboardStickyView>
  );
});

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
});
