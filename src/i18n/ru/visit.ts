export const visit = {
  title: {
    schedule: 'Назначить выезд',
    reschedule: 'Перенести выезд',
    returnVisit: 'Повторный выезд',
  },
  otherDay: 'Другой день',
  otherTime: 'Другое время',
  busy: 'занято',
  start: 'Начало',
  end: 'Конец',
  unassigned: 'Без мастера',
  overlap: {
    title: 'На это время уже есть выезд',
    message: '{{name}}, {{start}}–{{end}}. Сохранить всё равно можно.',
  },
  earlierVisitKept: 'Этот выезд останется в календаре и в заказе.',
  saved: 'Выезд назначен: {{time}}',
};
