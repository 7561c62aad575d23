export const proctoring = {
  camera: 'Camera',
  microphone: 'Microphone',
  internet: 'Internet',
  previewLabel: 'Your camera',
  levelLabel: 'Microphone level',
  openSettings: 'Open settings',
  checkAgain: 'Check again',
  status: {
    checking: 'Checking',
    working: 'Working',
    denied: 'Not allowed',
    blocked: 'Blocked in settings',
    unavailable: 'Not found',
    failed: 'Not starting',
    offline: 'Not connected',
  },
  problems: {
    permission:
      'Padak needs the camera and the microphone for this exam. Please allow both.',
    unavailable:
      'This exam needs a front camera and a microphone. Connect them, or use another phone or computer.',
    failed:
      'Another app may be using the camera or the microphone. Close it, then check again.',
  },
  browserSteps: {
    title: 'Allow them in your browser',
    openMenu: 'Press the small icon to the left of the web address.',
    allowDevices: 'Under permissions, turn on Camera and Microphone.',
    returnHere: 'Come back to this page. Reload it if nothing changes.',
  },
  faces: {
    none: 'Move into the oval, facing the light',
    one: 'We can see you',
    several: 'Only you should be in the picture',
  },
  photo: {
    title: 'Your photo',
    privacy: 'Only the exam team sees it',
    opensLater: 'Take it from {{minutes}} minutes before the exam',
    failed: 'That did not work. Try again.',
    take: 'Take photo',
    retake: 'Retake',
  },
  deviceCheck: {
    titles: { phone: 'Check my phone', device: 'Check my device' },
    ready: 'You are ready for exam day',
    advice:
      'Charge the battery, and sit in a quiet place with light on your face.',
    privacy: 'This is only a check. No photo or sound is saved or sent.',
  },
  guide: {
    title: 'During the exam',
    saving: 'Every answer is saved at once',
    savingHint: 'If the internet stops, keep going',
    reviewHint: 'A marked answer still counts',
  },
  preExam: {
    title: 'Get ready',
    candidate: '{{name}} is sitting this exam',
    stayInApp:
      'Stay in the app. If you leave {{limit}} times, your exam is submitted for you.',
    recording:
      'We take a photo every minute and check how loud the room is. No sound is saved.',
    unproctored: 'This exam does not use the camera or the microphone.',
    duration_one: 'You get {{count}} minute',
    duration_other: 'You get {{count}} minutes',
    durationHint: 'The timer starts when you press Start',
    singleAttempt: 'You have one attempt',
    singleAttemptHint: 'You can change answers until you submit',
    opensIn: '{{exam}} opens in',
    closesIn: 'Start {{exam}} within',
    start: 'Start',
    needsInternet: 'Connect to the internet to start.',
    needsDevices: 'The camera and the microphone must work first.',
    needsPhoto: 'Take your photo to start.',
  },
  confirmStudent: {
    title: 'Is {{name}} sitting this exam?',
    message:
      'The {{exam}} answers and result will belong to {{name}}, Class {{classLevel}}.',
    confirm: 'Yes, start',
  },
  takeover: {
    title: 'Your exam is open on another device',
    message: 'You can move it here. The timer keeps running.',
    action: 'Continue here',
    confirmTitle: 'Move {{name}}’s exam here?',
    confirmMessage:
      'It will stop on the other device, and the exam team will see the change. Answers that were sent come with you.',
    confirm: 'Yes, move it here',
  },
  resume: {
    title: 'Your exam is running',
    message: 'Your answers are saved, and the timer has not stopped.',
    action: 'Resume exam',
  },
  finished: {
    title: 'You have already attempted this exam',
    message: 'Each exam can be taken once. Results come out on {{date}}.',
    publishedMessage: 'Each exam can be taken once. Your result is out.',
    action: 'Go to Results',
  },
  closed: {
    title: 'The time to start is over',
    message: '{{exam}} could be started until {{time}}.',
    action: 'See other exams',
  },
  notEnrolled: {
    title: '{{name}} is not enrolled in this exam',
    message: 'Choose the right child on Home, or enrol first.',
  },
  warning: {
    title: 'You have left the exam {{backgroundCount}} times',
    message_one: 'If you leave once more, your exam is submitted for you.',
    message_other:
      'If you leave {{count}} more times, your exam is submitted for you.',
    action: 'Back to my exam',
  },
  deviceLost: {
    camera: {
      title: 'Your camera has stopped',
      message:
        'Your exam is still running and your answers are safe. Please turn the camera back on.',
      restore: 'Turn camera on',
    },
    microphone: {
      title: 'Your microphone has stopped',
      message:
        'Your exam is still running and your answers are safe. Please turn the microphone back on.',
      restore: 'Turn microphone on',
    },
    dismiss: 'Keep answering',
  },
};
