export const auth = {
  tagline: 'Olympiad exams for Class 1 to 10',
  identifier: 'Mobile number or email',
  email: 'Email',
  password: 'Password',
  newPassword: 'New password',
  passwordHint: 'At least 8 characters',
  rememberMe: 'Remember me',
  forgotPassword: 'Forgot password?',
  signIn: 'Sign in',
  brand: {
    headline: 'Eight Olympiads, right from your home',
    practice: 'Practise with sample questions and mock tests for your class.',
    exams: 'Sit fair, proctored exams on a phone or a computer.',
    results: 'See your rank in India, and what to work on next.',
  },
  signUp: {
    intro: 'One account is enough for all your children.',
    identifierHint: "Use a parent's. We will send a code to it.",
    terms: 'By creating an account you accept our terms.',
  },
  code: {
    label: '6-digit code',
    send: 'Send code',
    sentTo: 'We sent a code to {{identifier}}. It works for 10 minutes.',
    verify: 'Verify',
    resend: 'Send a new code',
    resendIn: 'Send a new code in {{time}}',
    resent: 'We sent a new code.',
  },
  reset: {
    intro: 'We will send you a code, so that you can choose a new password.',
    save: 'Save and sign in',
  },
  expired: {
    title: 'Sign in again',
    message:
      'You were signed out on this device. If you forgot your password, sign out and reset it.',
    shortMessage: 'Forgot your password? Sign out and reset it.',
    duringTest:
      'Your answers are safe on this device. Sign in to send them, or close this and sign in after the test.',
  },
  invalid: {
    identifier: 'Enter a 10-digit mobile number or an email address.',
    password: 'Enter your password.',
    shortPassword: 'Use at least 8 characters.',
    longPassword: 'Use at most 128 characters.',
    code: 'Enter all 6 digits.',
  },
};
