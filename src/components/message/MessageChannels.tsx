import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet } from 'react-native';

import { waitForModalDismissal } from '../../context/modalDismissal';
import { buildMessageUrl, canReachPhone, type Messenger } from '../../domain/contactLinks';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useShare } from '../../hooks/useShare';
import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import type { IconName } from '../ui/Icon';
import { Row } from '../ui/Row';

interface MessageChannelsProps {
  phone: string;
  text: string;
  onSent: () => void;
}

const MESSENGERS: { messenger: Messenger; icon: IconName }[] = [
  { messenger: 'sms', icon: 'message-text-outline' },
  { messenger: 'whatsapp', icon: 'whatsapp' },
  { messenger: 'telegram', icon: 'send-outline' },
];

export function MessageChannels({ phone, text, onSent }: MessageChannelsProps): ReactElement {
  const { t } = useTranslation();
  const { shareText } = useShare();
  const openUrl = useOpenUrl();
  const isEmpty = text.trim() === '';

  async function sendMessage(messenger: Messenger): Promise<void> {
    const url = buildMessageUrl({ messenger, phone, text, isIos: Platform.OS === 'ios' });
    if (await openUrl(url)) onSent();
  }

  async function shareMessage(): Promise<void> {
    onSent();
    await waitForModalDismissal();
    shareText(text);
  }

  return (
    <>
      {!canReachPhone('whatsapp', phone) && (
        <AppText variant="caption" color="textSecondary">
          {t('messages.needsCountryCode')}
        </AppText>
      )}
      <Row wrap>
        {MESSENGERS.map(({ messenger, icon }) => (
          <Button
            key={messenger}
            isCompact
            variant="tonal"
            icon={icon}
            label={t(`messages.messenger.${messenger}`)}
            disabled={isEmpty || !canReachPhone(messenger, phone)}
            onPress={() => sendMessage(messenger)}
            style={styles.button}
          />
        ))}
        <Button
          isCompact
          variant="tonal"
          icon="share-variant"
          label={t('messages.otherApp')}
          disabled={isEmpty}
          onPress={shareMessage}
          style={styles.button}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ button: { flexGrow: 1, flexBasis: '45%' } });
