export const reminders = {
  title: 'Visit reminders',
  off: 'Off',
  minutesBefore_one: '{{count}} minute before',
  minutesBefore_other: '{{count}} minutes before',
  hoursBefore_one: '{{count}} hour before',
  hoursBefore_other: '{{count}} hours before',
  notificationTitle: 'Visit at {{time}} · {{client}}',
  blocked: 'Notifications are off for Fixday, so reminders will not appear.',
  allow: 'Allow notifications',
  exactTime: {
    title: 'Get reminders on time',
    hint: 'Allow “Alarms & reminders” for Fixday, or Android may delay them.',
  },
};
