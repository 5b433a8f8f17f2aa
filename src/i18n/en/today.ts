export const today = {
  pickDateHint: 'Opens the calendar',
  previousWeek: 'Previous week',
  nextWeek: 'Next week',
  backToToday: 'Back to today',
  visitCount_one: '{{count}} visit',
  visitCount_other: '{{count}} visits',
  received: '{{amount}} taken',
  view: { label: 'Calendar view', day: 'Day', week: 'Week' },
  scope: { label: 'Whose visits', mine: 'Mine', everyone: 'Everyone' },
  empty: {
    title: 'No visits planned',
    message: 'When a client calls, create an order and the visit will appear here.',
  },
  unfinishedOrder: 'You have an unfinished order',
  attention: {
    title: 'Needs attention',
    overdue: '{{count}} overdue',
    unscheduled: '{{count}} unscheduled',
    unpaid: '{{count}} unpaid',
    waiting_parts: '{{count}} waiting for parts',
  },
};
