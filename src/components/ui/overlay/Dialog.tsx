import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, Platform, ScrollView, StyleSheet, View } from 'react-native';

import type { DialogContent } from '../../../context/DialogContext';
import { createThemedStyles } from '../../../theme/createThemedStyles';
import { radius, spacing } from '../../../theme/tokens';
import { AppText } from '../AppText';
import { Button } from '../Button';
import { Backdrop } from './Backdrop';
import { ModalLayer } from './ModalLayer';

interface DialogProps {
  dialog: DialogContent;
}

export function Dialog({ dialog }: DialogProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { title, message, buttons, cancelLabel = t('common.cancel'), onCancel } = dialog;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  const content = (
    <View style={styles.container}>
      <Backdrop onPress={onCancel} />
      <View onAccessibilityEscape={onCancel} style={styles.dialog}>
        <ScrollView
          bounces={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <AppText role="heading" variant="heading">
            {title}
          </AppText>
          {message ? <AppText color="textSecondary">{message}</AppText> : null}
          <View style={styles.buttons}>
            {buttons.map((button) => (
              <Button key={button.label} {...button} />
            ))}
            <Button variant="neutral" label={cancelLabel} onPress={onCancel} />
          </View>
        </ScrollView>
      </View>
    </View>
  );

  // When a sheet unmounts with a second Modal over it, UIKit dismisses only the upper one and the
  // sheet's keeps blocking touches. Only Android needs the Modal, for its back button.
  if (Platform.OS !== 'android') {
    return (
      <View role="dialog" aria-label={title} aria-modal style={StyleSheet.absoluteFill}>
        {content}
      </View>
    );
  }
  return (
    <ModalLayer label={title} onRequestClose={onCancel}>
      {content}
    </ModalLayer>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  container: { flex: 1, alignItems: 'center', justifyContent: 'center', padding: spacing.xxl },
  dialog: {
    width: '100%',
    maxWidth: 380,
    maxHeight: '90%',
    // In the dark theme the scrim barely separates a dialog from a sheet under it.
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.sheet,
    backgroundColor: colors.surface,
  },
  content: { gap: spacing.sm, padding: spacing.xl },
  buttons: { gap: spacing.sm, marginTop: spacing.md },
}));
