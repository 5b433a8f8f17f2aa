import type { OrderDraft } from '../../domain/orderDraft';

interface FillFromTextSheetProps {
  onDraft: (draft: OrderDraft) => void;
  onClose: () => void;
}

export function FillFromTextSheet(_props: FillFromTextSheetProps): null {
  return null;
}
