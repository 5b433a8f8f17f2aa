import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/records';
import { usePhotoActions } from '../../hooks/photo/usePhotoActions';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { BackButton } from '../ui/layout/BackButton';
import { Row } from '../ui/Row';

interface PhotoViewerHeaderProps {
  photo: Photo;
  /** Counted from 1. */
  position: number;
  total: number;
  onDeleted: () => void;
}

export function PhotoViewerHeader({
  photo,
  position,
  total,
  onDeleted,
}: PhotoViewerHeaderProps): ReactElement {
  const { t } = useTranslation();
  const { formatShortDate } = useFormat();
  const { sharePhoto, deletePhoto } = usePhotoActions(photo, onDeleted);

  return (
    <Row gap="xs" style={styles.header}>
      <BackButton color="onGradient" />
      <View style={styles.titles}>
        <AppText role="heading" variant="heading" color="onGradient">
          {t(`photos.kind.${photo.kind}`)}
        </AppText>
        <AppText variant="secondary" color="onGradient">
          {`${t('photos.position', { position, total })} · ${formatShortDate(photo.createdAt)}`}
        </AppText>
      </View>
      <IconButton
        icon="share-variant"
        color="onGradient"
        label={t('photos.share')}
        onPress={sharePhoto}
      />
      <IconButton
        icon="delete-outline"
        color="onGradient"
        label={t('photos.delete')}
        onPress={deletePhoto}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ header: { padding: spacing.xs }, titles: { flex: 1 } });
