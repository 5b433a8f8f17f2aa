import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { PhotoKind } from '../../domain/enumerations';
import { listMissingPhotoKinds } from '../../domain/photoKind';
import type { Photo } from '../../domain/records';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius, spacing } from '../../theme/tokens';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';
import { PhotoThumbnail } from './PhotoThumbnail';

interface PhotoGridProps {
  photos: Photo[];
  onOpenPhoto: (photoId: string) => void;
  onTakePhoto: (kind: PhotoKind) => void;
}

interface PhotoTileProps {
  kind: PhotoKind;
  labelKey: 'photos.openKind' | 'photos.takeKind';
  onPress: () => void;
  children: ReactNode;
}

function PhotoTile({ kind, labelKey, onPress, children }: PhotoTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const caption = t(`photos.kind.${kind}`);

  return (
    <Touchable aria-label={t(labelKey, { kind: caption })} onPress={onPress} style={styles.tile}>
      {children}
      <AppText variant="caption" color="textSecondary" align="center">
        {caption}
      </AppText>
    </Touchable>
  );
}

/** An order's photos, followed by a camera shortcut for each kind that it lacks. */
export function PhotoGrid({ photos, onOpenPhoto, onTakePhoto }: PhotoGridProps): ReactElement {
  const styles = useStyles();

  return (
    <Card style={styles.grid}>
      {photos.map((photo) => (
        <PhotoTile
          key={photo.id}
          kind={photo.kind}
          labelKey="photos.openKind"
          onPress={() => onOpenPhoto(photo.id)}
        >
          <PhotoThumbnail photo={photo} />
        </PhotoTile>
      ))}
      {listMissingPhotoKinds(photos).map((kind) => (
        <PhotoTile
          key={kind}
          kind={kind}
          labelKey="photos.takeKind"
          onPress={() => onTakePhoto(kind)}
        >
          <View style={styles.shortcut}>
            <Icon name="camera-plus-outline" size={26} color="primary" />
          </View>
        </PhotoTile>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 0, padding: spacing.md },
  tile: { width: '33.3%', gap: spacing.xs, padding: spacing.xs },
  shortcut: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.border,
    borderRadius: radius.control,
  },
}));
