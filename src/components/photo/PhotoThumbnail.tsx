import type { ReactElement } from 'react';
import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';

import type { Photo } from '../../domain/records';
import { usePhotoFile } from '../../hooks/photo/usePhotoFile';
import { createThemedStyles } from '../../theme/createThemedStyles';
import { radius } from '../../theme/tokens';
import { Icon } from '../ui/Icon';

interface PhotoThumbnailProps {
  photo: Photo;
}

/** A square that fills its parent's width. */
export function PhotoThumbnail({ photo }: PhotoThumbnailProps): ReactElement {
  const styles = useStyles();
  const { uri, hasFailed } = usePhotoFile(photo);

  return (
    <View aria-hidden style={styles.frame}>
      {uri !== null && (
        <Image source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />
      )}
      {uri === null && !hasFailed && <ActivityIndicator />}
      {hasFailed && <Icon name="cloud-off-outline" size={24} color="textSecondary" />}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.control,
    backgroundColor: colors.field,
  },
}));
