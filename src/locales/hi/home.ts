import type { home as en } from '../en/home';

export const home: typeof en = {
  allExams: 'सभी परीक्षाएँ',
  deviceCheck: { phone: 'फ़ोन जाँचें', device: 'डिवाइस जाँचें' },
  myExams: 'मेरी परीक्षाएँ',
  practice: 'अभ्यास',
  remainingDays_one: 'कल',
  remainingDays_other: '{{count}} दिन बाद',
  startsIn: '{{duration}} बाद',
  suggestedExams: 'आपके लिए और परीक्षाएँ',
  takenOn: '{{date}} को दी',
  empty: {
    title: 'आपने अभी किसी परीक्षा में नामांकन नहीं किया है',
    message_one:
      'कक्षा {{classLevel}} के लिए {{count}} ओलंपियाड है। नामांकन करें और आज से ही अभ्यास शुरू करें।',
    message_other:
      'कक्षा {{classLevel}} के लिए {{count}} ओलंपियाड हैं। एक चुनें और आज से ही अभ्यास शुरू करें।',
    browse: 'परीक्षाएँ देखें',
  },
  nextExam: {
    upcoming: {
      label: 'आपकी अगली परीक्षा',
      detail: '{{dateTime}}',
    },
    open: {
      label: 'परीक्षा का समय हो गया है',
      detail: 'शुरू करने के लिए बचा समय',
    },
    running: {
      label: 'आपकी परीक्षा चल रही है',
      detail: 'समय रुकता नहीं है। अभी परीक्षा में लौटें।',
    },
  },
  noNextExam: {
    title: 'अगली चुनौती के लिए तैयार?',
    action: 'परीक्षा चुनें',
  },
  stages: {
    running: 'चल रही है',
    open: 'अभी दें',
    awaiting: 'नतीजा बाकी',
    published: 'नतीजा आ गया',
    missed: 'छूट गई',
  },
  units: {
    days_one: 'दिन',
    days_other: 'दिन',
    hours_one: 'घंटा',
    hours_other: 'घंटे',
    minutes: 'मिनट',
    seconds: 'सेकंड',
  },
};
