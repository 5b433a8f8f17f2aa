import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';

import type { Photo } from '../../domain/records';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { Touchable } from '../ui/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoStripProps {
  photos: Photo[];
  selectedPhotoId: string;
  onSelect: (photoId: string) => void;
}

export function PhotoStrip({ photos, selectedPhotoId, onSelect }: PhotoStripProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label={t('photos.title')}
      style={styles.strip}
      contentContainerStyle={styles.content}
    >
      {photos.map((photo) => (
        <Touchable
          key={photo.id}
          role="radio"
          aria-label={t(`photos.kind.${photo.kind}`)}
          aria-checked={photo.id === selectedPhotoId}
          onPress={() => onSelect(photo.id)}
          style={[styles.item, photo.id === selectedPhotoId && styles.selectedItem]}
        >
          <PhotoThumbnail photo={photo} />
        </Touchable>
      ))}
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  strip: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1, justifyContent: 'center', gap: spacing.xs, padding: spacing.md },
  item: {
    width: 64,
    padding: spacing.xxs,
    borderWidth: 2,
    borderColor: colors.photoBackground,
    borderRadius: radius.card,
  },
  selectedItem: { borderColor: colors.onGradient },
}));
