import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { listMissingPhotoKinds } from '../../domain/photoKind';
import { useAddPhoto } from '../../hooks/photo/useAddPhoto';
import { useOrderPhotosQuery } from '../../store/queries/photoQueries';
import { SectionHeader } from '../ui/SectionHeader';
import { QueryView } from '../ui/state/QueryView';
import { AddPhotoSheet } from './AddPhotoSheet';
import { PhotoGrid } from './PhotoGrid';

interface OrderPhotosSectionProps {
  orderId: string;
}

export function OrderPhotosSection({ orderId }: OrderPhotosSectionProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const photosQuery = useOrderPhotosQuery(orderId);
  const addPhoto = useAddPhoto(orderId);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const [nextKind = 'after'] = listMissingPhotoKinds(photosQuery.data ?? []);

  return (
    <>
      <SectionHeader
        title={t('photos.title')}
        action={{ label: t('photos.add'), icon: 'plus', onPress: () => setIsSheetOpen(true) }}
      />
      <QueryView isInline query={photosQuery}>
        {(photos) => (
          <PhotoGrid
            photos={photos}
            onOpenPhoto={(photoId) => navigation.navigate('PhotoViewer', { orderId, photoId })}
            onTakePhoto={(kind) => addPhoto.run(kind, 'camera')}
          />
        )}
      </QueryView>
      {isSheetOpen && (
        <AddPhotoSheet
          initialKind={nextKind}
          onChoose={addPhoto.run}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}
