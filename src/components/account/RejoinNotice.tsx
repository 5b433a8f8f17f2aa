import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useAppSelector } from '../../hooks/useAppSelector';
import { Notice } from '../ui/Notice';
import { RejoinSheet } from './RejoinSheet';

export function RejoinNotice(): ReactElement | null {
  const { t } = useTranslation();
  const isUnrecognized = useAppSelector((state) => state.account.access === 'unrecognized');
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (!isUnrecognized) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon="link-variant-off"
        title={t('account.notices.rejoin.title')}
        message={t('account.notices.rejoin.message')}
        onPress={() => setIsSheetOpen(true)}
      />
      {isSheetOpen && <RejoinSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}
