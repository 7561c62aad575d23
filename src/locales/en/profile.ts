export const profile = {
  step: 'Step {{step}} of {{stepCount}}',
  studentSection: 'About the student',
  schoolSection: 'About the school',
  name: "Student's name",
  nameHint: 'As it should appear on certificates',
  classLevel: 'Class',
  dob: 'Date of birth',
  guardianName: "Parent's or guardian's name",
  state: 'State or union territory',
  school: 'School name',
  schoolHint:
    'If we suggest your school, pick it to be ranked with your classmates.',
  city: 'City or village',
  save: 'Save profile',
  saved: 'Profile saved.',
  children: 'Children',
  studentLimit: 'Up to {{limit}} on one account',
  switcher: {
    label: '{{name}}, Class {{classLevel}}. Switch child',
    title: 'Who is using Padak?',
  },
  consent: {
    title: "Parent's consent",
    intro: 'Please ask a parent or guardian to read this.',
    stored: {
      title: 'What we keep',
      text: "Your child's name, class, date of birth, school, city and state, your name, and their answers and results. We use them only to run the exams.",
    },
    proctoring: {
      title: 'During a proctored exam',
      text: 'We take a photo at the start, every minute, and when no face or a second face is seen. We note when it is loud, the camera stops or your child leaves the app. No sound or video is saved.',
    },
    retention: {
      title: 'For how long',
      text: 'Only our exam reviewers see the photos. We delete them {{snapshotRetentionDays}} days after the results. The rest stays until you ask us to delete it.',
    },
    choices: {
      title: 'You stay in control',
      text: 'In Settings you can download this data, or take back your consent by asking us to delete it.',
    },
    agreement: "I am this child's parent or guardian, and I agree.",
    required: 'A parent or guardian must agree first.',
  },
  classChange: {
    title: 'Change the class?',
    message:
      'This cancels your enrolments in Class {{classLevel}} exams. You can enrol again for the new class.',
    confirm: 'Change class',
  },
  discard: {
    title: 'Leave without saving?',
    message: 'What you entered here will be lost.',
    confirm: 'Leave',
    cancel: 'Keep editing',
  },
  invalid: {
    name: "Enter the student's name.",
    classLevel: 'Choose a class.',
    dob: 'Enter the date of birth.',
    guardianName: "Enter a parent's or guardian's name.",
    state: 'Choose a state or union territory.',
    school: "Enter the school's name.",
    city: "Enter the school's city or village.",
  },
};
