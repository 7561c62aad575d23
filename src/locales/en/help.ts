export const help = {
  sections: {
    exam: 'On exam day',
    results: 'Results',
    account: 'Your account',
  },
  equipment: {
    question: 'What do I need for an exam?',
    answer:
      'A charged phone or a computer with a front camera and a microphone, the internet to start, and a quiet, well-lit place. Check your device in Settings a day before.',
  },
  lateStart: {
    question: 'Can I start late?',
    answer:
      "Each exam has a short time in which you can start. The exam's page shows it, in Indian time (IST). If you start within it, you get the full duration.",
  },
  connectionLost: {
    question: 'What if the internet stops?',
    answer:
      'Keep answering. Every answer is saved on your device and sent when the internet is back. If you submit offline, connect and open Padak as soon as you can.',
  },
  deviceLost: {
    question: 'What if my device switches off?',
    answer:
      'Open Padak again and your exam continues. You can also sign in on another device with your password and move the exam there. The timer keeps running.',
  },
  leavingApp: {
    question: 'What if I leave the app?',
    answer:
      'In a proctored exam you get a warning the third time, and the fifth time your exam is submitted. Turn on Do Not Disturb before you start.',
  },
  faceNotFound: {
    question: 'What if the camera cannot find my face?',
    answer:
      'You can still start and finish. The camera never changes your score: a person looks at the photos before anything is decided.',
  },
  resultsDate: {
    question: 'When do I get my result?',
    answer:
      "A mock test's result comes as soon as you submit. An exam's result comes on the date shown on its page, with the correct answers.",
  },
  percentile: {
    question: 'What is a percentile?',
    answer:
      'A percentile of 90 means that you did as well as or better than 90 of every 100 students in that exam. Students with the same score share a rank.',
  },
  codeMissing: {
    question: 'Why has my code not come?',
    answer:
      'Check the number or address that you typed, and look in your spam folder. After 30 seconds you can ask for a new code. Only the newest one works.',
  },
  siblings: {
    question: 'Can brothers and sisters share an account?',
    answer:
      'Yes, up to five children. Press the name at the top of Home to add a child or to switch. Two exams at the same time need two devices.',
  },
  wrongClass: {
    question: 'How do I change my class?',
    answer:
      'Open Settings, then Edit profile. Once you have started an exam, the class is fixed until 1 April. Write to us if it is wrong.',
  },
};
