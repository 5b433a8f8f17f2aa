import type { RuleCode } from '../../domain/ruleError';

export const rules: Record<RuleCode, string> = {
  amount_too_large: 'Слишком большая сумма. Проверьте количество и цену.',
  discount_exceeds_subtotal: 'Скидка не может быть больше суммы заказа.',
  last_line_item_of_done_order:
    'В выполненном заказе нужна хотя бы одна позиция. Сначала добавьте другую.',
  order_has_no_line_items:
    'В заказе нет работ и запчастей. Добавьте хотя бы одну позицию, чтобы завершить его.',
  record_deleted: 'Это уже удалено.',
  refund_exceeds_paid: 'Возвраты не могут быть больше, чем заплатил клиент.',
};
