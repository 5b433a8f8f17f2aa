import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '../../components/ui/AppText';
import { Button } from '../../components/ui/Button';
import { Icon } from '../../components/ui/Icon';
import { GradientSurface } from '../../components/ui/layout/GradientSurface';
import { Notice } from '../../components/ui/Notice';
import { Row } from '../../components/ui/Row';
import { useSignIn } from '../../hooks/account/useSignIn';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';

const FEATURES = [
  { key: 'planning', icon: 'calendar-check-outline' },
  { key: 'offline', icon: 'cloud-off-outline' },
  { key: 'profit', icon: 'wallet-outline' },
] as const;

export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const signIn = useSignIn();

  return (
    <GradientSurface
      gradient="signIn"
      style={[styles.screen, { paddingTop: insets.top, paddingBottom: insets.bottom }]}
    >
      <View style={styles.ring} />
      <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
        <View style={styles.logo}>
          <Icon name="wrench-clock" size={48} color="gradientEnd" />
        </View>
        <AppText role="heading" variant="display" color="onGradient">
          Fixday
        </AppText>
        <AppText color="onGradient" style={styles.tagline}>
          {t('account.signIn.tagline')}
        </AppText>
        {FEATURES.map(({ key, icon }) => (
          <Row key={key} gap="md">
            <View style={styles.featureIcon}>
              <Icon name={icon} size={20} color="onGradient" />
            </View>
            <AppText color="onGradient">{t(`account.signIn.features.${key}`)}</AppText>
          </Row>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        {signIn.errorMessage !== null && (
          <Notice tone="danger" icon="alert-circle-outline" title={signIn.errorMessage} />
        )}
        <Button
          variant="onGradientPrimary"
          label={t('account.signIn.submit')}
          isLoading={signIn.isRunning}
          onPress={signIn.run}
        />
      </View>
    </GradientSurface>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden' },
  ring: {
    position: 'absolute',
    top: -60,
    right: -110,
    width: 340,
    height: 340,
    borderWidth: 56,
    borderColor: colors.gradientTint,
    borderRadius: 170,
    opacity: 0.5,
  },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.md, padding: spacing.xxl },
  logo: {
    width: 80,
    height: 80,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radius.sheet,
    backgroundColor: colors.onGradient,
  },
  tagline: { maxWidth: 290, marginBottom: spacing.xl, fontSize: 18, lineHeight: 24 },
  featureIcon: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
    backgroundColor: colors.gradientTint,
  },
  footer: { gap: spacing.md, paddingHorizontal: spacing.xxl, paddingBottom: spacing.xxl },
}));
