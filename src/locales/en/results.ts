export const results = {
  list: {
    exams: 'Exams',
    mocks: 'Mock tests',
    emptyTitle: 'No results yet',
    emptyMessage:
      'Take a mock test, and you will see your score here straight away.',
    startPractice: 'Take a mock test',
    score: 'score',
    percentile: 'percentile',
    seeAnalysis: 'See analysis',
    seeAnalysisOf: 'See analysis of {{title}}',
    statuses: {
      awaiting: 'Awaiting results',
      published: 'Published',
      revised: 'Revised',
      held: 'On hold',
      absent: 'Absent',
      disqualified: 'Disqualified',
    },
    notes: {
      awaiting: 'Results come out on {{date}}.',
      held: 'The exam team is checking the results once more. We will tell you when they are ready.',
      absent: 'You did not take this exam. Look out for its next date.',
      disqualified:
        'After a review, this attempt was not ranked. If you think this is a mistake, ask a parent to write to us.',
    },
    getHelp: 'Get help',
  },
  unavailable: {
    attempt_disqualified: 'This attempt was not ranked',
    results_not_published: 'Results are not out yet',
    attempt_not_submitted: 'This test is not submitted yet',
    seeResults: 'See my results',
  },
  ranks: {
    national: 'India',
    class: 'Your class',
    mock: 'Your rank',
    outOf: 'of {{total}}',
    label: '{{scope}}: rank {{rank}} of {{total}}',
  },
  hero: {
    outOf: 'out of {{maxScore}}',
    scoreLabel: 'Score {{score}} out of {{maxScore}}',
    percentile: '{{percentile}} percentile',
    top: 'Nobody scored more than you.',
    comparison:
      'You did as well as or better than {{share}} of every 100 students.',
    encouragement:
      'Every test teaches you something. See what to practise next.',
    correctCount: '{{correct}} of {{total}} right',
    mockDone: 'Read the answers, then try again to beat this score.',
    mockPerfect: 'You could not have done better.',
  },
  counts: {
    correct: 'correct',
    wrong: 'wrong',
    skipped: 'skipped',
    attempted: 'attempted',
    accuracy: 'accuracy',
    timeUsed: 'time used',
  },
  notes: {
    revisedTitle: 'Your result was revised',
    revised: 'The exam team checked the results again.',
    scoreChanged: 'Your score went from {{previous}} to {{current}}.',
    rankChanged: 'Your rank in India went from {{previous}} to {{current}}.',
    underReviewTitle: 'Some answers reached us late',
    underReview:
      'They count in your score. A place among the top students or a merit certificate waits until we have checked them.',
  },
  comparison: {
    title: 'How everyone scored',
    chartLabel:
      'Chart of everyone’s scores. {{higher}} of {{total}} students are in a higher group than you.',
    topper: 'Topper',
    you: 'You',
    average: 'Average',
    mockNote: 'Compared with other students’ first tries at this test.',
    tooEarlyTitle: 'Too early to compare',
    tooEarly:
      'Once 10 other students have taken this test, you will see where you stand.',
  },
  sections: {
    title: 'Sections',
    averageLabel: 'average {{average}}',
  },
  feedback: {
    fullScoreTitle: 'Full marks!',
    fullScore:
      'You got every question right. Try another test to keep your mind sharp.',
    blankTitle: 'Start with one question',
    blank:
      'You did not answer any question this time. That is all right. Try them now, with no timer.',
    noneCorrectTitle: 'You had a go, and that counts',
    noneCorrect:
      'This was a tough paper. Each answer has an explanation, so take them one at a time.',
    mixedTitle: 'A few to try again',
    mixed_one: 'You missed just one question. See if you can get it now.',
    mixed_other:
      'You missed {{count}} questions, and no section was weak. See if you can get them now.',
    strengthTitle: '{{name}} is your strength',
    strength:
      'You got {{correct}} of its {{questionCount}} questions right. Keep it up!',
    weakestTitle: 'Work on {{name}} next',
    alsoWeakTitle: 'Then try {{name}}',
    missed: 'You missed {{count}} questions here.',
    easyMarks_one:
      'Most students got one of them right, so it is an easy one to win back.',
    easyMarks_other:
      'Most students got {{count}} of them right, so these are easy marks to win back.',
    topicMissed: '{{count}} missed',
    practise: 'Practise',
    practiseTopic: 'Practise {{name}}',
    practiseThese_one: 'Practise this question',
    practiseThese_other: 'Practise these {{count}} questions',
  },
  breakdown: {
    topics: 'Accuracy by topic',
    skills: 'Accuracy by skill',
    answered: '{{correct}} of {{attempted}} · {{accuracy}}',
    notAttempted: 'Skipped',
    showAll: 'Show all {{count}} topics',
    skillNames: {
      recall: 'Remembering',
      application: 'Applying',
      reasoning: 'Reasoning',
    },
  },
  time: {
    title: 'Where your time went',
    rushed: {
      title: 'Rushed and wrong',
      advice: 'Read the question twice before you choose.',
    },
    slow: {
      title: 'Slow and wrong',
      advice: 'When you are stuck, mark it and come back later.',
    },
    easy: {
      title: 'Easy ones you missed',
      advice: 'Most students got these right. You can too.',
    },
    steady:
      'You kept a steady pace: no wrong answer came from rushing or getting stuck.',
  },
  review: {
    title: 'Question review',
    tileLabel: 'Question {{number}}: {{outcome}}',
    seeAllLabel: 'See all questions',
    filterLabel: 'Questions to show',
    filters: {
      all: 'All {{total}}',
      wrong: 'Wrong {{total}}',
      skipped: 'Skipped {{total}}',
      marked: 'Marked {{total}}',
    },
    empty: {
      all: 'This test has no questions',
      wrong: 'No wrong answers',
      skipped: 'You skipped nothing',
      marked: 'You marked nothing for review',
    },
    outcomes: {
      correct: 'Correct',
      wrong: 'Wrong',
      skipped: 'Skipped',
      dropped: 'Not counted',
    },
    corrections: {
      acceptOptions: 'The answer key was corrected',
      marksToAll: 'Everyone gets the marks for this question',
      dropped: 'This question does not count',
    },
    correctShare: '{{share}} got this right',
    ownTime: 'You took {{duration}}',
    comparedTime: 'You took {{duration}}, average {{average}}',
    marks: 'Marks: {{marks}}',
  },
  certificate: {
    awards: {
      merit: 'Certificate of merit',
      participation: 'Certificate of participation',
    },
    description: 'PDF, with a code anyone can check',
    save: 'Save or share your {{award}}',
    share: 'Share certificate',
    validTitle: 'This certificate is genuine',
    valid: 'Padak issued it. Check that these details match the copy you have.',
    supersededTitle: 'This certificate has been superseded',
    superseded:
      'Padak issued it, but the result or the name has changed since. Ask the student for the latest one.',
    unknownTitle: 'We could not find this certificate',
    unknown:
      'Scan the QR code again, or check the address for a typing mistake.',
    fields: {
      student: 'Student’s initials',
      exam: 'Exam',
      class: 'Class',
      award: 'Award',
    },
  },
  leaderboard: {
    title: 'Top students, Class {{classLevel}}',
    open: 'Top students',
    scopeLabel: 'Area',
    anonymous: 'Student from {{state}}',
    you: 'You',
    cohortSize_one: 'of {{total}} student',
    cohortSize_other: 'of {{total}} students',
    entryLabel: 'Rank {{rank}}, {{name}}, {{score}}',
    rank: 'Rank {{rank}}',
    jointFirst: '{{total}} students share first place',
    jointScore: 'Each of them scored {{score}}.',
    nameNote: 'A name shows only when a parent turns it on in Settings.',
    emptyTitle: 'No students to show',
    emptyMessage:
      'Nobody from here is on this list. You could be the first next time!',
    latestToppers: 'Latest toppers',
    seeAllLabel: 'See all top students',
  },
  progress: {
    title: 'Your progress',
    examLabel: 'Exam',
    metricLabel: 'Chart',
    metrics: { score: 'Score', accuracy: 'Accuracy' },
    titles: { score: 'Your scores', accuracy: 'Your accuracy' },
    up_one: 'Up {{count}} point',
    up_other: 'Up {{count}} points',
    best: 'Best {{percent}}',
    exam: 'Exam',
    mock: 'Mock',
    firstResult: 'Take another test to see your line grow.',
  },
  mistakes: {
    count_one: '{{count}} question to try again',
    count_other: '{{count}} questions to try again',
    explanation: 'Get one right and it leaves this list. Works offline too.',
    practiseAll: 'Start practising',
    byTest: 'Pick a test',
    emptyTitle: 'No mistakes to fix',
    emptyMessage:
      'Questions you miss in mock tests and exams come here, so you can try them again.',
  },
};
