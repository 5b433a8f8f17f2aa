export const reminders = {
  title: 'Напоминания о выездах',
  off: 'Выключены',
  minutesBefore_one: 'За {{count}} минуту',
  minutesBefore_few: 'За {{count}} минуты',
  minutesBefore_many: 'За {{count}} минут',
  minutesBefore_other: 'За {{count}} минуты',
  hoursBefore_one: 'За {{count}} час',
  hoursBefore_few: 'За {{count}} часа',
  hoursBefore_many: 'За {{count}} часов',
  hoursBefore_other: 'За {{count}} часа',
  notificationTitle: 'Выезд в {{time}} · {{client}}',
  blocked: 'Уведомления для Fixday выключены, поэтому напоминания не придут.',
  allow: 'Разрешить уведомления',
  exactTime: {
    title: 'Напоминать без опозданий',
    hint: 'Разрешите Fixday «Будильники и напоминания», иначе Android может их задерживать.',
  },
};
