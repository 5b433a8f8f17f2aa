import type { FormikContextType } from 'formik';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDatabase } from '../../context/RuntimeContext';
import { useToast } from '../../context/ToastContext';
import { insertRecord, updateRecord } from '../../database/recordWrites';
import { getChangedFields } from '../../domain/changedFields';
import {
  createClientSchema,
  toClientFormValues,
  type ClientFormValues,
} from '../../domain/forms/clientForm';
import type { Client, Fields } from '../../domain/records';
import { useWorkspace } from '../account/useWorkspace';
import { useForm } from '../useForm';

export function useClientForm(
  client: Client | null,
  onSaved: (clientId: string) => void,
): FormikContextType<ClientFormValues> {
  const { t } = useTranslation();
  const database = useDatabase();
  const { country } = useWorkspace();
  const { showToast } = useToast();
  // Edits are compared with the client as it was opened, so a save keeps what a pull has changed.
  const [original] = useState(client);

  async function saveClient(fields: Fields<Client>): Promise<string> {
    if (original === null) return (await insertRecord(database, 'clients', fields)).id;
    await updateRecord(database, 'clients', original.id, getChangedFields(original, fields));
    return original.id;
  }

  return useForm({
    initialValues: toClientFormValues(original),
    schema: createClientSchema(country),
    onSubmit: async (fields) => {
      const clientId = await saveClient(fields);
      showToast(t('clients.editor.saved'));
      onSaved(clientId);
    },
  });
}
