import type { ReactElement } from 'react';

import { useAppSelector } from '../../hooks/useAppSelector';
import { AccessReviewNotice } from './AccessReviewNotice';
import { RejoinNotice } from './RejoinNotice';

export function AccountNotices(): ReactElement {
  const hasAccess = useAppSelector((state) => state.account.access === 'granted');
  return hasAccess ? <AccessReviewNotice /> : <RejoinNotice />;
}
