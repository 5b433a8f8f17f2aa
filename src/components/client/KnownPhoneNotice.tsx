import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { normalizePhoneNumber } from '../../domain/phone';
import type { Client } from '../../domain/records';
import { useWorkspace } from '../../hooks/account/useWorkspace';
import { useClientByPhoneQuery } from '../../store/queries/clientQueries';
import { Notice } from '../ui/Notice';

interface KnownPhoneNoticeProps {
  phoneText: string;
  actionLabel: string;
  onSelect: (client: Client) => void;
}

/** Suggests the client who has the typed number. Relatives may share one, so it blocks nothing. */
export function KnownPhoneNotice({
  phoneText,
  actionLabel,
  onSelect,
}: KnownPhoneNoticeProps): ReactElement | null {
  const { t } = useTranslation();
  const { country } = useWorkspace();
  const { currentData: client } = useClientByPhoneQuery(
    normalizePhoneNumber(phoneText, country) ?? skipToken,
  );
  if (!client) return null;
  return (
    <Notice
      tone="warning"
      icon="account-alert-outline"
      message={t('clients.editor.knownPhone', { name: client.name })}
      action={{ label: actionLabel, onPress: () => onSelect(client) }}
    />
  );
}
