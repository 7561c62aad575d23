export const legal = {
  contact: 'Write to us',
  noMailApp: 'No email app was found on this device.',
  noBrowser: 'No browser was found on this device.',
  licences: {
    intro:
      'Padak is built with free fonts and open-source software. We thank their authors.',
    fonts: {
      title: 'Fonts',
      text: 'Poppins, © 2020 The Poppins Project Authors, is under the SIL Open Font License 1.1. Metropolis is in the public domain, under the Unlicense.',
    },
    faceDetection: {
      title: 'Face detection',
      text: "The web version uses Human by Vladimir Mandic (MIT), with Google's TensorFlow.js and MediaPipe BlazeFace model (Apache 2.0). The phone app uses VisionCamera Face Detector (MIT) with Google's ML Kit, which is not open source and has its own terms.",
    },
    libraries: {
      title: 'Main libraries',
      text: 'MIT: React, React Native, React Native for Web, React Navigation, Reanimated, Gesture Handler, VisionCamera, TanStack Query, Zustand, React Hook Form, Valibot, i18next, Axios, date-fns, Workbox, Feather\nApache 2.0: Notifee, UnifiedPush Connector, idb-keyval\nISC: Lucide, intl-pluralrules',
    },
    push: {
      title: 'Notifications on Android',
      text: "The Android app uses UnifiedPush's Embedded FCM Distributor. This library and its use are covered by the GNU Lesser General Public License (LGPL), version 2.1. It comes with no warranty.",
      source: 'Source code of the library',
    },
    otherTexts: 'Other licence texts',
  },
  privacy: {
    intro:
      'Padak keeps only what it needs to run fair exams. It shows no advertisements and sells no data.',
    stored: {
      title: 'What we keep, and why',
      text: "Your mobile number or email, to sign you in. Each child's name, class, date of birth, school, city, state and guardian's name, for papers, ranks and certificates. Answers and results. The model of each device used in a test, and a random number that tells your devices apart.",
    },
    proctoring: {
      title: 'What proctoring records',
      text: 'Only in a proctored exam: a photo at the start, one every minute, and one when no face or several faces are seen. We also note when the room is loud, the camera stops or the app is left. No sound or video is saved. Faces are counted on your device, never identified. Practice uses neither camera nor microphone.',
    },
    retention: {
      title: 'How long we keep it',
      text: 'Exam photos are deleted {{snapshotRetentionDays}} days after the results are published. Everything else stays until you ask us to delete it, which we do within 30 days. The answers to ranked exams then stay with no name on them.',
    },
    visibility: {
      title: 'Who sees it',
      text: "Our exam team sees profiles and results. Only its reviewers see photos, and each viewing is logged. Leaderboards show a score and a state, with a first name and last initial only if you turn that on. A certificate's QR code shows initials, exam, class and award.",
    },
    providers: {
      title: 'Other companies',
      text: "An SMS or email provider delivers your codes. Google, Apple or your browser's maker delivers notifications. The phone app counts faces with Google's ML Kit, which may send Google usage statistics, but no pictures.",
    },
    security: {
      title: 'How it is protected',
      text: 'Everything travels encrypted, and nobody at Padak can read your password. Signing out removes your data from the device, except answers and exam photos that are not sent yet.',
    },
    choices: {
      title: 'Your choices',
      text: "In Settings you can correct a profile, download your data, and take back your consent by deleting one child's data or the whole account. For a question or a complaint, write to us.",
    },
  },
  terms: {
    intro: 'By using Padak, you and your children agree to these rules.',
    account: {
      title: 'Your account',
      text: "Padak is for students of Class 1 to 10. A parent or guardian holds the account, keeps its password private, and enters each child's true details, once.",
    },
    fairness: {
      title: 'Fair exams',
      text: 'The enrolled student sits the exam alone, with no books, calculators, other devices or help. A reviewer can disqualify an attempt that breaks this rule. Software alone never does.',
    },
    timing: {
      title: 'Time limits',
      text: "Each exam has one attempt, timed by Padak's clock. Answers that reach us late may be reviewed, and those that arrive after the results do not count.",
    },
    results: {
      title: 'Results and certificates',
      text: 'If we find a mistake in a question or its answer, we correct it for everyone. Scores, ranks and certificates can then go up or down, and we tell you.',
    },
    content: {
      title: 'Our questions',
      text: "Use them for your own learning. Do not sell or publish them, and do not share an exam's questions before its results.",
    },
    changes: {
      title: 'Changes',
      text: 'We may move an exam or change these rules, and will post a notice when we do. You can leave at any time by asking us to delete your account.',
    },
  },
};
