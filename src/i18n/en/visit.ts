export const visit = {
  title: { schedule: 'Schedule visit', reschedule: 'Reschedule', returnVisit: 'Plan return visit' },
  otherDay: 'Other day',
  otherTime: 'Other time',
  busy: 'busy',
  start: 'Starts',
  end: 'Ends',
  unassigned: 'Not assigned',
  overlap: {
    title: 'Overlaps another visit',
    message: '{{name}}, {{start}}–{{end}}. You can still save.',
  },
  earlierVisitKept: 'This visit stays on the calendar and in the order.',
  saved: 'Visit planned: {{time}}',
};
