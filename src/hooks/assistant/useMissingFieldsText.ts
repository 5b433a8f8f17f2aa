import { useTranslation } from 'react-i18next';

import { listMissingFields, type OrderDraft } from '../../domain/orderDraft';

/** Returns a function that names the required fields that a draft lacks, or gives null if none. */
export function useMissingFieldsText(): (draft: OrderDraft) => string | null {
  const { t } = useTranslation();
  return (draft) => {
    const fieldNames = listMissingFields(draft).map((field) =>
      t(`assistant.draft.fields.${field}`),
    );
    return fieldNames.length === 0
      ? null
      : t('assistant.draft.missing', { fields: fieldNames.join(', ') });
  };
}
