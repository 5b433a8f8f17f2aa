import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useLayoutEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';

import { FullSizePhoto } from '../../components/photo/FullSizePhoto';
import { PhotoStrip } from '../../components/photo/PhotoStrip';
import { PhotoViewerHeader } from '../../components/photo/PhotoViewerHeader';
import { Screen } from '../../components/ui/layout/Screen';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryView } from '../../components/ui/state/QueryView';
import type { StackScreenProps } from '../../navigation/routes';
import { useOrderPhotosQuery } from '../../store/queries/photoQueries';
import { createThemedStyles } from '../../theme/createThemedStyles';

export function PhotoViewerScreen({
  navigation,
  route,
}: StackScreenProps<'PhotoViewer'>): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const photosQuery = useOrderPhotosQuery(route.params.orderId);
  const photos = photosQuery.data ?? [];
  const index = photos.findIndex(({ id }) => id === route.params.photoId);
  const photo = photos[index];

  // Since iOS 26 a swipe anywhere on the screen goes back, and here it shows the previous photo.
  useLayoutEffect(() => navigation.setOptions({ fullScreenGestureEnabled: false }), [navigation]);

  function showPhoto(photoId: string | undefined): void {
    if (photoId) navigation.setParams({ photoId });
  }

  if (!photo) {
    // Null data selects the "deleted" state, once the list is known to lack the photo.
    const photoQuery = { ...photosQuery, data: photosQuery.data ? null : undefined };
    return (
      <Screen header={<StackHeader title={t('photos.title')} />}>
        <QueryView query={photoQuery}>{() => null}</QueryView>
      </Screen>
    );
  }
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="light" />
      <PhotoViewerHeader
        photo={photo}
        position={index + 1}
        total={photos.length}
        onDeleted={navigation.goBack}
      />
      <FullSizePhoto
        key={photo.id}
        photo={photo}
        onSwipe={(step) => showPhoto(photos[index + step]?.id)}
      />
      <PhotoStrip photos={photos} selectedPhotoId={photo.id} onSelect={showPhoto} />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.photoBackground },
}));
