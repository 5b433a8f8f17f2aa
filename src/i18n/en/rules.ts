import type { RuleCode } from '../../domain/ruleError';

export const rules: Record<RuleCode, string> = {
  amount_too_large: 'The sum is too large. Check the quantity and the price.',
  discount_exceeds_subtotal: 'The discount cannot be more than the subtotal.',
  last_line_item_of_done_order: 'A done order needs at least one item. Add another one first.',
  order_has_no_line_items:
    'This order has no work or parts. Add at least one item to mark it done.',
  record_deleted: 'This has been deleted.',
  refund_exceeds_paid: 'Refunds cannot be more than the client has paid.',
};
