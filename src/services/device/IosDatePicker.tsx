import DateTimePicker from '@react-native-community/datetimepicker';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Modal, Pressable, View } from 'react-native';

import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import type { DatePickerProps } from './types';

/** iOS has only an inline picker, so this adds the dialog that Android provides. */
export function IosDatePicker({ mode, value, onConfirm, onCancel }: DatePickerProps): ReactElement {
  const { t, i18n } = useTranslation();
  const styles = useStyles();
  const [selectedValue, setSelectedValue] = useState(value);

  return (
    <Modal transparent onRequestClose={onCancel}>
      <View style={styles.overlay}>
        <Pressable accessible={false} style={styles.backdrop} onPress={onCancel} />
        <View style={styles.dialog}>
          <DateTimePicker
            mode={mode}
            display={mode === 'date' ? 'inline' : 'spinner'}
            locale={i18n.language === 'ru' ? 'ru-RU' : 'en-GB'}
            value={selectedValue}
            onValueChange={(_event, nextValue) => setSelectedValue(nextValue)}
          />
          <View style={styles.actions}>
            <Button title={t('common.cancel')} onPress={onCancel} />
            <Button title={t('common.done')} onPress={() => onConfirm(selectedValue)} />
          </View>
        </View>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'center' },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: colors.scrim },
  dialog: { borderRadius: radius.card, backgroundColor: colors.surface },
  actions: { flexDirection: 'row', justifyContent: 'space-between', padding: spacing.md },
}));
