import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useWorkspace } from '../../hooks/account/useWorkspace';
import { lightColors } from '../../theme/colors';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Row } from '../ui/Row';
import { SectionHeader } from '../ui/SectionHeader';

interface LetterheadPreviewProps {
  headerText: string;
}

const BODY_LINE_WIDTHS = ['45%', '70%', '100%'] as const;

/** Sketches the top of a certificate. */
export function LetterheadPreview({ headerText }: LetterheadPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { name } = useWorkspace();

  return (
    <>
      <SectionHeader title={t('settings.header.preview')} />
      <View style={styles.paper}>
        <Row align="flex-start" gap="md" style={styles.letterhead}>
          <View style={styles.issuer}>
            <AppText variant="bodyStrong" style={styles.text}>
              {name}
            </AppText>
            <AppText variant="caption" style={styles.mutedText}>
              {headerText.trim()}
            </AppText>
          </View>
          <AppText
            allowFontScaling={false}
            variant="captionStrong"
            align="right"
            style={[styles.text, styles.title]}
          >
            {t('certificate.document.certificateTitle')}
          </AppText>
        </Row>
        {BODY_LINE_WIDTHS.map((width) => (
          <View key={width} style={[styles.bodyLine, { width }]} />
        ))}
      </View>
    </>
  );
}

// Paper is white in both themes, so what lies on it has the light theme's colours.
const useStyles = createThemedStyles(({ colors, shadows }) => ({
  paper: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.small,
    backgroundColor: colors.paper,
    boxShadow: shadows.card,
  },
  letterhead: {
    paddingBottom: spacing.md,
    borderBottomWidth: 2,
    borderBottomColor: lightColors.primary,
  },
  issuer: { flex: 5, gap: spacing.xxs },
  title: { flex: 3, paddingTop: spacing.xs },
  text: { color: lightColors.text },
  mutedText: { color: lightColors.textSecondary },
  bodyLine: { height: 8, borderRadius: radius.small, backgroundColor: lightColors.neutralTint },
}));
