export const settings = {
  preferences: 'Preferences',
  account: 'Account',
  data: 'Your data',
  about: 'Help and about',
  notifications: 'Notifications',
  notificationsHint: 'Reminders, notices and results for {{name}}',
  leaderboardName: 'Name on leaderboards',
  leaderboardNameHint:
    'Show first name and last initial instead of “Student from {{state}}”. A parent decides.',
  language: 'Language',
  theme: 'Theme',
  themes: {
    system: 'Same as device',
    light: 'Light',
    dark: 'Dark',
  },
  downloadData: 'Download my data',
  downloadDataHint: 'Profiles, answers and results in one file',
  version: 'Padak version {{appVersion}}',
  password: {
    intro: 'After the change, your other devices will need the new password.',
    current: 'Current password',
    save: 'Save password',
    changed: 'Your password is changed.',
  },
  identifier: {
    changeEmail: 'Change email',
    intro:
      'You now sign in with {{identifier}}. We will send a code to the new one.',
    newIdentifier: 'New mobile number or email',
    newEmail: 'New email',
    changed: 'From now on, sign in with {{identifier}}.',
  },
  signOut: {
    confirm: 'Yes, sign out',
    device: {
      action: 'Sign out',
      title: 'Sign out?',
      message: 'You will need your password to sign in again.',
    },
    everywhere: {
      action: 'Sign out everywhere',
      title: 'Sign out everywhere?',
      message: 'Every device is signed out now, even one that is in an exam.',
    },
  },
  unsentAnswers: {
    title: 'Some answers are not sent yet',
    message:
      'They stay on this device and are sent when you next sign in here. Do that before the results, or they will not count.',
  },
  update: {
    title: 'Please update Padak',
    message:
      'This version is too old. Your account and your answers stay as they are.',
    action: 'Update now',
    postpone: 'I have an exam right now',
  },
};
