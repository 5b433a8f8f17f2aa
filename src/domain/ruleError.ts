export type RuleCode =
  | 'discount_exceeds_subtotal'
  | 'last_line_item_of_done_order'
  | 'order_has_no_line_items'
  | 'record_deleted'
  | 'refund_exceeds_paid'
  | 'amount_too_large';

/** A business rule refused an operation. The app shows the translation of `code`. */
export class RuleError extends Error {
  readonly code: RuleCode;

  constructor(code: RuleCode, message: string) {
    super(message);
    this.name = 'RuleError';
    this.code = code;
  }
}
