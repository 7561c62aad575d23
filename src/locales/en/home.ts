export const home = {
  allExams: 'All exams',
  deviceCheck: { phone: 'Check my phone', device: 'Check my device' },
  myExams: 'My exams',
  practice: 'Practice',
  remainingDays_one: 'Tomorrow',
  remainingDays_other: '{{count}} days',
  startsIn: 'In {{duration}}',
  suggestedExams: 'More exams for you',
  takenOn: 'Taken on {{date}}',
  empty: {
    title: 'You are not enrolled in any exam yet',
    message_one:
      '{{count}} Olympiad is open for Class {{classLevel}}. Enrol and start practising today.',
    message_other:
      '{{count}} Olympiads are open for Class {{classLevel}}. Pick one and start practising today.',
    browse: 'Browse exams',
  },
  nextExam: {
    upcoming: {
      label: 'Your next exam',
      detail: '{{dateTime}}',
    },
    open: {
      label: 'Open now',
      detail: 'Time left to start',
    },
    running: {
      label: 'Your exam is running',
      detail: 'The timer does not stop. Go back to it now.',
    },
  },
  noNextExam: {
    title: 'Ready for the next one?',
    action: 'Choose an exam',
  },
  stages: {
    running: 'Running',
    open: 'Open now',
    awaiting: 'Result soon',
    published: 'Result out',
    missed: 'Missed',
  },
  units: {
    days_one: 'day',
    days_other: 'days',
    hours_one: 'hour',
    hours_other: 'hours',
    minutes: 'min',
    seconds: 'sec',
  },
};
