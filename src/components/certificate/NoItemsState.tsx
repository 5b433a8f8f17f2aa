import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../ui/state/EmptyState';

interface NoItemsStateProps {
  message?: string;
}

export function NoItemsState({ message }: NoItemsStateProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="playlist-plus"
      title={t('certificate.noItems.title')}
      message={message ?? t('certificate.noItems.message')}
      action={{ label: t('certificate.backToOrder'), onPress: () => navigation.goBack() }}
    />
  );
}
