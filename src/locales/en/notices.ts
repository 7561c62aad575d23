export const notices = {
  latest: 'Latest notices',
  others: 'More notices',
  seeAll: 'See all notices',
  bellLabel: 'Notices, {{unreadCount}} unread',
  unreadLabel: 'Unread: {{summary}}',
  markAllRead: 'Mark all read',
  openResult: 'See my result',
  openExam: 'See the exam',
  empty: {
    title: 'No notices yet',
    message: 'News about your exam dates and results will appear here.',
  },
  missing: {
    title: 'This notice is not here',
    message: 'It was removed, or it is for another student.',
  },
  permission: {
    allowTitle: 'Allow notifications',
    allowHint: 'This device can’t show exam reminders or results until you do.',
    blockedTitle: 'This browser blocks notifications',
    blockedHint:
      'To get them, tap the icon beside the web address and allow notifications.',
    alarmTitle: 'Get reminders on time',
    alarmHint: 'Allow “Alarms and reminders”, or they may come late.',
  },
  channels: {
    notices: 'Notices and results',
    reminders: 'Exam reminders',
  },
  reminders: {
    dayBefore: {
      title: '{{name}} has an exam tomorrow',
      body: '{{exam}} starts on {{start}}. Charge the battery tonight.',
    },
    minutesBefore: {
      title: '{{name}}, your exam starts at {{time}} IST',
      body: 'Find a quiet place, then tap here to get ready for {{exam}}.',
    },
  },
};
