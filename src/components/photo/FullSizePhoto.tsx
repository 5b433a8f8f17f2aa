import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, ScrollView, StyleSheet } from 'react-native';

import type { Photo } from '../../domain/records';
import { usePhotoFile } from '../../hooks/photo/usePhotoFile';
import { useIsOnline } from '../../hooks/sync/useIsOnline';
import { spacing } from '../../theme/tokens';
import { Card } from '../ui/Card';
import { EmptyState } from '../ui/state/EmptyState';
import { ZoomableImage } from './ZoomableImage';

interface FullSizePhotoProps {
  photo: Photo;
  onSwipe: (step: number) => void;
}

export function FullSizePhoto({ photo, onSwipe }: FullSizePhotoProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { uri, hasFailed, retry } = usePhotoFile(photo);
  const failureKey = isOnline ? 'loadFailed' : 'offline';

  if (uri !== null) {
    return <ZoomableImage uri={uri} label={t(`photos.kind.${photo.kind}`)} onSwipe={onSwipe} />;
  }
  return (
    <ScrollView contentContainerStyle={styles.placeholder}>
      {hasFailed ? (
        <Card>
          <EmptyState
            isCompact
            icon="cloud-off-outline"
            tone="neutral"
            title={t(`photos.${failureKey}.title`)}
            message={t(`photos.${failureKey}.message`)}
            action={isOnline ? { label: t('common.retry'), onPress: retry } : undefined}
          />
        </Card>
      ) : (
        <ActivityIndicator size="large" aria-label={t('common.loading')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  placeholder: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
});
