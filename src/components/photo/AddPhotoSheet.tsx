import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { waitForModalDismissal } from '../../context/modalDismissal';
import { PHOTO_KINDS, type PhotoKind } from '../../domain/enumerations';
import type { PhotoSource } from '../../services/device/types';
import { Button } from '../ui/Button';
import { Sheet } from '../ui/overlay/Sheet';
import { SegmentedControl } from '../ui/SegmentedControl';

interface AddPhotoSheetProps {
  initialKind: PhotoKind;
  onChoose: (kind: PhotoKind, source: PhotoSource) => void;
  onClose: () => void;
}

export function AddPhotoSheet({
  initialKind,
  onChoose,
  onClose,
}: AddPhotoSheetProps): ReactElement {
  const { t } = useTranslation();
  const [kind, setKind] = useState(initialKind);
  const options = PHOTO_KINDS.map((value) => ({ value, label: t(`photos.kind.${value}`) }));

  async function chooseSource(source: PhotoSource): Promise<void> {
    onClose();
    await waitForModalDismissal();
    onChoose(kind, source);
  }

  return (
    <Sheet title={t('photos.add')} onClose={onClose}>
      <SegmentedControl
        label={t('photos.subject')}
        options={options}
        value={kind}
        onChange={setKind}
      />
      <Button
        icon="camera-outline"
        label={t('photos.camera')}
        onPress={() => chooseSource('camera')}
      />
      <Button
        variant="tonal"
        icon="image-outline"
        label={t('photos.gallery')}
        onPress={() => chooseSource('gallery')}
      />
    </Sheet>
  );
}
