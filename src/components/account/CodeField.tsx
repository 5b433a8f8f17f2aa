import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { typography } from '../../theme/typography';
import { TextField, type TextFieldProps } from '../ui/form/TextField';

export function CodeField(props: TextFieldProps): ReactElement {
  return <TextField autoCorrect={false} style={styles.input} {...props} />;
}

const styles = StyleSheet.create({
  input: {
    minHeight: 60,
    fontFamily: typography.title.fontFamily,
    fontSize: typography.title.fontSize,
    letterSpacing: 6,
    textAlign: 'center',
  },
});
