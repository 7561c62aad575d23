import type { settings as en } from '../en/settings';

export const settings: typeof en = {
  preferences: 'आपकी पसंद',
  account: 'खाता',
  data: 'आपका डेटा',
  about: 'मदद और जानकारी',
  notifications: 'नोटिफ़िकेशन',
  notificationsHint: '{{name}} के रिमाइंडर, सूचनाएँ और नतीजे',
  leaderboardName: 'टॉप छात्रों की सूची में नाम',
  leaderboardNameHint:
    'राज्य ({{state}}) के साथ पहला नाम और सरनेम का पहला अक्षर दिखाएँ। यह अभिभावक तय करें।',
  language: 'भाषा',
  theme: 'थीम',
  themes: {
    system: 'डिवाइस जैसी',
    light: 'लाइट',
    dark: 'डार्क',
  },
  downloadData: 'मेरा डेटा डाउनलोड करें',
  downloadDataHint: 'प्रोफ़ाइल, जवाब और नतीजे, एक फ़ाइल में',
  version: 'पदक वर्ज़न {{appVersion}}',
  password: {
    intro: 'बदलने के बाद आपके दूसरे डिवाइस पर नया पासवर्ड डालना होगा।',
    current: 'अभी का पासवर्ड',
    save: 'पासवर्ड सेव करें',
    changed: 'आपका पासवर्ड बदल गया।',
  },
  identifier: {
    changeEmail: 'ईमेल बदलें',
    intro: 'अभी आप {{identifier}} से साइन इन करते हैं। हम नए वाले पर कोड भेजेंगे।',
    newIdentifier: 'नया मोबाइल नंबर या ईमेल',
    newEmail: 'नया ईमेल',
    changed: 'अब से {{identifier}} से साइन इन करें।',
  },
  signOut: {
    confirm: 'हाँ, साइन आउट करें',
    device: {
      action: 'साइन आउट करें',
      title: 'साइन आउट करें?',
      message: 'दोबारा साइन इन करने के लिए पासवर्ड चाहिए होगा।',
    },
    everywhere: {
      action: 'हर डिवाइस से साइन आउट करें',
      title: 'हर डिवाइस से साइन आउट करें?',
      message: 'हर डिवाइस अभी साइन आउट हो जाएगा, चाहे उस पर परीक्षा चल रही हो।',
    },
  },
  unsentAnswers: {
    title: 'कुछ जवाब अभी भेजे नहीं गए हैं',
    message:
      'वे इसी डिवाइस पर रहेंगे और यहाँ दोबारा साइन इन करने पर भेजे जाएँगे। नतीजों से पहले साइन इन कर लें, वरना वे गिने नहीं जाएँगे।',
  },
  update: {
    title: 'पदक को अपडेट करें',
    message: 'यह वर्ज़न पुराना हो गया है। आपका खाता और जवाब जैसे हैं, वैसे ही रहेंगे।',
    action: 'अभी अपडेट करें',
    postpone: 'अभी मेरी परीक्षा है',
  },
};
