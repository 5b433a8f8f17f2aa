import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ColorName } from '../../../theme/colors';
import { IconButton } from '../IconButton';

interface BackButtonProps {
  kind?: 'back' | 'close';
  color?: ColorName;
  /** Defaults to leaving the screen. */
  onPress?: () => void;
}

export function BackButton({ kind = 'back', color, onPress }: BackButtonProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <IconButton
      icon={kind === 'back' ? 'arrow-left' : 'close'}
      label={t(`common.${kind}`)}
      color={color}
      onPress={onPress ?? (() => navigation.goBack())}
    />
  );
}
