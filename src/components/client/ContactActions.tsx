import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { useToast } from '../../context/ToastContext';
import { buildCallUrl, buildRouteUrl } from '../../domain/contactLinks';
import type { Client } from '../../domain/records';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { usePreferences } from '../../hooks/usePreferences';
import { useScaledWindowWidth } from '../../hooks/useScaledWindowWidth';
import { spacing } from '../../theme/tokens';
import { MessageSheet } from '../message/MessageSheet';
import { type Action, Button } from '../ui/Button';
import { ButtonRow } from '../ui/ButtonRow';

interface ContactActionsProps {
  client: Pick<Client, 'name' | 'phone'>;
  address: string | null;
  /** The order that fills the message templates. */
  orderId?: string;
  variant?: 'tonal' | 'onGradient';
}

/** In a narrower window three labels do not fit beside their icons. */
const MIN_INLINE_WIDTH = 390;

export function ContactActions({
  client,
  address,
  orderId,
  variant = 'tonal',
}: ContactActionsProps): ReactElement {
  const { t } = useTranslation();
  const { mapsApp } = usePreferences();
  const windowWidth = useScaledWindowWidth();
  const openUrl = useOpenUrl();
  const { showErrorToast } = useToast();
  const [isMessageOpen, setIsMessageOpen] = useState(false);

  function renderButton(action: Action): ReactElement {
    const style = windowWidth < MIN_INLINE_WIDTH ? styles.stacked : styles.inline;
    return <Button {...action} isCompact variant={variant} style={style} />;
  }

  async function openRoute(): Promise<void> {
    if (!address) return showErrorToast(t('messages.needsAddress'));
    await openUrl(buildRouteUrl({ address, mapsApp, isIos: Platform.OS === 'ios' }));
  }

  return (
    <>
      <ButtonRow>
        {renderButton({
          label: t('messages.call'),
          icon: 'phone',
          onPress: () => openUrl(buildCallUrl(client.phone)),
        })}
        {renderButton({
          label: t('messages.route'),
          icon: 'navigation-variant',
          onPress: openRoute,
        })}
        {renderButton({
          label: t('messages.message'),
          icon: 'message-text-outline',
          onPress: () => setIsMessageOpen(true),
        })}
      </ButtonRow>
      {isMessageOpen && (
        <MessageSheet client={client} orderId={orderId} onClose={() => setIsMessageOpen(false)} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The minimum widths make the buttons equal while their labels are short.
  inline: { minWidth: 100, gap: spacing.xs, paddingHorizontal: spacing.xs },
  stacked: {
    minWidth: 76,
    flexDirection: 'column',
    gap: 0,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
