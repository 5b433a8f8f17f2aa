import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ERROR_CODE_SOURCE_URL, type ErrorCodeList } from '../../domain/errorCode/table';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { AppText } from '../ui/AppText';
import { LinkButton } from '../ui/LinkButton';

interface ErrorCodeSourceProps {
  list: ErrorCodeList;
}

/** The table's licence requires this credit wherever its content is shown. */
export function ErrorCodeSource({ list }: ErrorCodeSourceProps): ReactElement {
  const { t } = useTranslation();
  const openUrl = useOpenUrl();
  return (
    <View>
      <AppText variant="caption" color="textSecondary" align="center">
        {t(`errorCodes.source.${list.source}`, {
          brand: list.brand,
          market: t(`errorCodes.market.${list.market}`),
        })}
      </AppText>
      <LinkButton
        isCentered
        icon="open-in-new"
        label={t('errorCodes.credit')}
        onPress={() => openUrl(ERROR_CODE_SOURCE_URL)}
      />
    </View>
  );
}
