import { useTranslation } from 'react-i18next';

import type { OrderDetails } from '../../database/repositories/orderDetails';
import type { DocumentInput } from '../../services/certificate/documentInput';
import { useUserId } from '../account/useUserId';
import { useWorkspace } from '../account/useWorkspace';
import { useLanguage } from '../useLanguage';

/** The technician on a document is the order's assignee, or else the current user. */
export function useDocumentInput(): (details: OrderDetails) => DocumentInput {
  const { t } = useTranslation();
  const language = useLanguage();
  const workspace = useWorkspace();
  const userId = useUserId();

  function findMemberName(memberId: string | null): string | undefined {
    return workspace.members.find((member) => member.userId === memberId)?.displayName;
  }

  return (details) => ({
    t,
    language,
    workspace,
    technicianName: findMemberName(details.order.assignedTo) ?? findMemberName(userId) ?? '',
    details,
    issuedAt: new Date(),
  });
}
