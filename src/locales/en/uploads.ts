export const uploads = {
  unsent: {
    title: 'Some answers are not sent yet',
    message:
      'They are safe on this device. Connect to the internet soon and keep Padak open, so that they count.',
  },
  refused: {
    title: 'Some answers could not be counted',
    message:
      'The test had closed when they reached us. The answers that came earlier still count. If this was an exam, please tell the exam team.',
    dismiss: 'I understand',
  },
};
