export const attempt = {
  title: 'Your test',
  backToHome: 'Back to Home',
  countOfTotal: '{{number}} of {{total}}',
  mockStart: {
    questions_one: 'question',
    questions_other: 'questions',
    minutes_one: 'minute',
    minutes_other: 'minutes',
    marks: 'marks',
    sections: 'Sections',
    sectionSummary_one:
      '{{count}} question · {{correct}} if right, {{wrong}} if wrong',
    sectionSummary_other:
      '{{count}} questions · {{correct}} if right, {{wrong}} if wrong',
    instructions: 'Before you start',
    timerTitle: 'The timer does not stop',
    timerMessage: 'When time is up, your test is submitted for you.',
    reviewTitle: 'Not sure? Mark it for review',
    reviewMessage: 'You can change any answer until you submit.',
    offlineTitle: 'No camera, no internet needed',
    offlineMessage: 'Try this test as many times as you like.',
    offlineNote:
      'You can take this test offline. Your score comes when you are back online.',
    start: 'Start test',
  },
  player: {
    timeLeft: 'Time left {{countdown}}',
    timeWarning_one: 'Less than {{count}} minute left',
    timeWarning_other: 'Less than {{count}} minutes left',
    answeredCount: '{{answeredCount}} answered',
    progress: 'Questions answered',
    marksCorrect_one: '{{marks}} mark',
    marksCorrect_other: '{{marks}} marks',
    marksWrong: '{{marks}} if wrong',
    mark: 'Mark for review',
    unmark: 'Remove mark',
    clear: 'Clear',
    finish: 'Finish',
    submit: 'Submit',
    shortcuts:
      'Keys: A to {{lastLetter}} choose · arrows move · M marks · Backspace clears · S submits',
    exitBlocked: 'Submit your exam before you leave.',
    reopened: 'You still have time. Keep going!',
  },
  save: {
    saved: 'All answers saved',
    saving: 'Saving…',
    offline: 'Saving offline. Your answers are safe.',
    signInRequired: 'Your answers are safe here. Sign in again to send them.',
    signIn: 'Sign in again',
    refused: 'Some answers could not be accepted. Please tell the exam team.',
    storageFailed:
      'This device could not save your answers. Keep Padak open and stay online.',
  },
  palette: {
    title: 'All questions',
    cell: 'Question {{number}}, {{status}}',
    statuses: {
      answered: 'Answered',
      visited: 'Not answered',
      marked: 'Marked',
      notVisited: 'Not visited',
      answeredMarked: 'Answered, marked',
    },
  },
  submit: {
    title: { exam: 'Submit your exam?', mock: 'Submit your test?' },
    confirm: { exam: 'Submit exam', mock: 'Submit test' },
    cancel: 'Keep working',
    unanswered_one: 'You have {{count}} unanswered question.',
    unanswered_other: 'You have {{count}} unanswered questions.',
    allAnswered: 'You have answered every question.',
    isFinal: 'You cannot change your answers after this.',
    counts: {
      answered: 'answered',
      unanswered: 'left',
      marked: 'marked',
    },
  },
  leave: {
    title: 'Leave this test?',
    message:
      'Your answers are saved, but the timer keeps running. You can come back from Practice.',
    confirm: 'Leave test',
  },
  takenOver: {
    title: 'Your exam continues on another device',
    message: 'The answers you gave here before the move still count.',
    continueHere: 'Continue on this device',
  },
  otherTab: {
    title: 'This test is open in another tab',
    message: 'Carry on in that tab, or close it and try again here.',
  },
  submitted: {
    confirmed: {
      titles: {
        manual: 'Well done, {{name}}!',
        deadline: 'Time is up, {{name}}!',
        backgroundLimit: 'Your exam has ended',
      },
      messages: {
        manual: 'Your {{title}} is submitted.',
        deadline: 'Your {{title}} was submitted for you.',
        backgroundLimit:
          'You left the app too many times, so your {{title}} was submitted for you.',
      },
      answerCount: 'Answers received',
    },
    pending: {
      titles: { phone: 'Saved on this phone', device: 'Saved on this device' },
      messages: {
        manual:
          'Your answers are safe. We are waiting for them to reach Padak.',
        deadline:
          'Time is up. Your answers are safe. We are waiting for them to reach Padak.',
        backgroundLimit:
          'You left the app too many times, so the exam has ended. Your answers are safe. We are waiting for them to reach Padak.',
      },
      answerCount: 'Answers saved',
    },
    refused: {
      title: 'Some answers came too late',
      message:
        'They reached us after the test had closed, so they could not be counted. The answers that came earlier still count.',
    },
    offlineTitle: 'Connect to the internet soon',
    offlineMessage: 'Keep Padak open, and we will send your answers for you.',
    getHelp: 'Get help',
    submittedAt: 'Submitted',
    finishedAt: 'Finished',
    timeUsed: 'Time used',
    resultsTitle: 'Results on {{date}}',
    resultsMessage: 'We will tell you when they are out.',
    seeAnalysis: 'See my analysis',
  },
};
