import type { common as en } from '../en/common';

export const common: typeof en = {
  appName: 'पदक',
  back: 'वापस',
  cancel: 'रद्द करें',
  choose: 'चुनें',
  classLevel: 'कक्षा {{classLevel}}',
  close: 'बंद करें',
  continue: 'आगे बढ़ें',
  done: 'हो गया',
  hidePassword: 'पासवर्ड छिपाएँ',
  loading: 'लोड हो रहा है',
  needsInternet: 'इसके लिए इंटरनेट चाहिए।',
  next: 'अगला',
  noMatches: 'कुछ नहीं मिला। स्पेलिंग जाँच लें।',
  offline: 'आप ऑफ़लाइन हैं।',
  previous: 'पिछला',
  retry: 'फिर कोशिश करें',
  search: 'खोजें',
  seeAll: 'सभी देखें',
  showPassword: 'पासवर्ड दिखाएँ',
};
