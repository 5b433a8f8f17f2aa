import { skipToken } from '@reduxjs/toolkit/query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PartForm } from '../../components/part/PartForm';
import { StackHeader } from '../../components/ui/layout/StackHeader';
import { QueryScreen } from '../../components/ui/state/QueryScreen';
import type { StackScreenProps } from '../../navigation/routes';
import { usePartQuery } from '../../store/queries/partQueries';

export function PartEditorScreen({ route }: StackScreenProps<'PartEditor'>): ReactElement {
  const { t } = useTranslation();
  const { partId, initialName } = route.params ?? {};
  const partQuery = usePartQuery(partId ?? skipToken);

  if (partId === undefined) return <PartForm part={null} initialName={initialName} />;

  return (
    <QueryScreen
      query={partQuery}
      header={<StackHeader backKind="close" title={t('parts.editor.editTitle')} />}
    >
      {(part) => <PartForm part={part} />}
    </QueryScreen>
  );
}
