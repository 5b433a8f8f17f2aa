import { useEffect, useState } from 'react';

import { useDatabase, useServices } from '../../context/RuntimeContext';
import {
  listContactCandidates,
  type ContactCandidate,
} from '../../services/import/contactCandidates';
import { useWorkspace } from '../account/useWorkspace';

interface CandidatesResult {
  /** Undefined while loading; null when the permission is denied. */
  data?: ContactCandidate[] | null;
  isError: boolean;
}

interface CandidatesQuery extends CandidatesResult {
  refetch: () => void;
}

export function useContactCandidates(): CandidatesQuery {
  const database = useDatabase();
  const { contacts, logger } = useServices();
  const { country } = useWorkspace();
  const [result, setResult] = useState<CandidatesResult>({ isError: false });
  const [attemptCount, setAttemptCount] = useState(0);

  useEffect(() => {
    contacts
      .listContacts()
      .then(
        (deviceContacts) =>
          deviceContacts && listContactCandidates(database, deviceContacts, country),
      )
      .then((data) => setResult({ data, isError: false }))
      .catch((error: unknown) => {
        logger.logError('Listing the device contacts failed', error);
        setResult({ isError: true });
      });
  }, [contacts, database, logger, country, attemptCount]);

  return { ...result, refetch: () => setAttemptCount(attemptCount + 1) };
}
