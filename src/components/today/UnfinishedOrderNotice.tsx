import { useIsFocused, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useHasUnfinishedOrderQuery } from '../../store/queries/orderFormQueries';
import { Notice } from '../ui/Notice';

export function UnfinishedOrderNotice(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  // Device-local values have no cache tag, so this is read again whenever Today regains focus.
  const { currentData: hasUnfinishedOrder } = useHasUnfinishedOrderQuery(undefined, {
    skip: !isFocused,
  });

  if (!hasUnfinishedOrder) return null;
  return (
    <Notice
      icon="pencil-outline"
      title={t('today.unfinishedOrder')}
      onPress={() => navigation.navigate('OrderEditor')}
    />
  );
}
