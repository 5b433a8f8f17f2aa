import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { lookUpErrorCode, type ErrorCodeQuery } from '../../domain/errorCode/lookup';
import { Card } from '../ui/Card';
import { Notice } from '../ui/Notice';
import { EmptyState } from '../ui/state/EmptyState';
import { ErrorCodeSource } from './ErrorCodeSource';
import { FaultCard } from './FaultCard';

export function ErrorCodeMeaning({ category, brand, code }: ErrorCodeQuery): ReactElement {
  const { t } = useTranslation();
  const result = lookUpErrorCode({ category, brand, code });

  if (result === null) {
    return (
      <Card>
        <EmptyState
          isCompact
          tone="neutral"
          icon="help"
          title={t('errorCodes.unknown.title')}
          message={t('errorCodes.unknown.message', { brand, code })}
        />
      </Card>
    );
  }

  const { list, isExact, entries } = result;
  return (
    <>
      {!isExact && (
        <Notice
          tone="warning"
          icon="alert-outline"
          title={t('errorCodes.unknown.title')}
          message={t('errorCodes.unknown.suggestion', { code })}
        />
      )}
      {isExact && entries.length > 1 && (
        <Notice icon="information-outline" message={t('errorCodes.ambiguous')} />
      )}
      {entries.map((entry) => (
        <FaultCard key={`${entry.code} ${entry.faultType}`} {...entry} isSuggestion={!isExact} />
      ))}
      <ErrorCodeSource list={list} />
    </>
  );
}
