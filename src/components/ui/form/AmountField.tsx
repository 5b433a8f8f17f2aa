import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useFormat } from '../../../hooks/useFormat';
import { fontFamily, typography } from '../../../theme/typography';
import { AppText } from '../AppText';
import { TextField, type TextFieldProps } from './TextField';

interface AmountFieldProps extends TextFieldProps {
  /** Defaults to the workspace's currency sign. */
  unit?: string;
  isLarge?: boolean;
}

/** The form value is the text as typed. */
export const AmountField = memo(function AmountField({
  unit,
  isLarge = false,
  ...fieldProps
}: AmountFieldProps): ReactElement {
  const { currencySymbol } = useFormat();
  return (
    <TextField
      inputMode="decimal"
      selectTextOnFocus
      style={isLarge ? styles.large : styles.regular}
      trailing={
        <AppText variant={isLarge ? 'title' : 'body'} color="textSecondary" style={styles.unit}>
          {unit ?? currencySymbol}
        </AppText>
      }
      {...fieldProps}
    />
  );
});

const styles = StyleSheet.create({
  regular: { fontFamily: fontFamily.semiBold },
  large: { minHeight: 64, fontFamily: fontFamily.bold, fontSize: typography.figure.fontSize },
  unit: { flexShrink: 0, paddingRight: 14 },
});
