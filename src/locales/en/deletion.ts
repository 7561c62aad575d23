export const deletion = {
  publicIntro:
    "Ask us to delete your Padak account and all your children's data. To delete only one child's data, sign in and open Settings.",
  facts: {
    erased: {
      title: 'What is deleted',
      text: 'The profile, mock tests, results, certificates, exam photos and proctoring records. Save any certificates first.',
    },
    kept: {
      title: 'What stays',
      text: "The answers to ranked exams, with no name on them, so that other students' ranks stay right.",
    },
    timing: {
      title: 'When',
      text: 'Within 30 days. Until we do it, you can sign in and withdraw the request. After that, nothing can be brought back.',
    },
  },
  target: {
    label: 'What should we delete?',
    student: "Only {{name}}'s data",
    studentHint: 'Your sign-in and any other children stay.',
    accountHint: "Your sign-in and every child's data are deleted.",
  },
  request: 'Request deletion',
  confirm: {
    studentTitle: "Delete {{name}}'s data?",
    accountTitle: 'Delete the whole account?',
    message:
      'You will be signed out. Exams and practice stop now for everyone whose data is deleted.',
    action: 'Yes, delete',
  },
  received: 'We got your deletion request',
  seeStatus: 'See its status and receipt',
  requested: 'Deletion requested',
  pendingStudent:
    "You asked us to delete {{name}}'s data. To use this profile again, withdraw the request.",
  pendingAccount:
    'You asked us to delete this account. To use Padak again, withdraw the request.',
  withdraw: 'Withdraw the request',
  covers: 'Covers',
  requestedOn: 'Requested on',
  scopes: {
    student: 'One child',
    account: 'The whole account',
  },
  status: {
    pending: {
      title: 'The data will be deleted',
      badge: 'Pending',
      date: 'Due by',
    },
    completed: {
      title: 'The data is deleted',
      badge: 'Completed',
      date: 'Deleted on',
    },
    withdrawn: {
      title: 'Nothing was deleted',
      badge: 'Withdrawn',
      date: 'Withdrawn on',
    },
  },
  receipt: {
    label: 'Receipt code',
    intro: 'Enter the receipt code that you got with your deletion request.',
    advice: 'Write it down to check the status from any device.',
    invalid: 'A receipt code has 16 letters and digits.',
    check: 'Check status',
    checkAnother: 'Check another code',
    forget: 'Remove the receipt from this device',
  },
};
