import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ImportKind } from '../../domain/import/importedRecords';
import { IMPORT_LIMITS } from '../../services/import/importMessages';
import { Card } from '../ui/Card';
import type { IconName } from '../ui/Icon';
import { IconText } from '../ui/IconText';
import { EmptyState } from '../ui/state/EmptyState';

interface ImportIntroProps {
  kind: ImportKind;
  refusalMessage: string | null;
}

const KIND_ICONS: Record<ImportKind, IconName> = {
  parts: 'package-variant-closed',
  clients: 'account-multiple-outline',
  priceList: 'tag-text-outline',
};

export function ImportIntro({ kind, refusalMessage }: ImportIntroProps): ReactElement {
  const { t } = useTranslation();
  return (
    <>
      {refusalMessage === null ? (
        <EmptyState
          icon={KIND_ICONS[kind]}
          title={t(`dataTransfer.import.intro.${kind}.title`)}
          message={t(`dataTransfer.import.intro.${kind}.message`)}
        />
      ) : (
        <EmptyState
          icon="file-alert-outline"
          tone="danger"
          title={t('dataTransfer.import.failed')}
          message={refusalMessage}
        />
      )}
      <Card>
        <IconText
          icon="file-table-outline"
          text={t('dataTransfer.import.formats', IMPORT_LIMITS)}
        />
        <IconText icon="eye-outline" text={t('dataTransfer.import.previewFirst')} />
        <IconText icon="check-all" text={t('dataTransfer.import.noDuplicates')} />
      </Card>
    </>
  );
}
