import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppSelector';
import { AccessReviewNotice } from './AccessReviewNotice';
import { RecoveryEmailNotice } from './RecoveryEmailNotice';
import { RejoinNotice } from './RejoinNotice';

export function AccountNotices(): ReactElement {
  const hasAccess = useAppSelector((state) => state.account.access === 'granted');
  if (!hasAccess) return <RejoinNotice />;
  return (
    <>
      <AccessReviewNotice />
      <RecoveryEmailNotice />
    </>
  );
}
