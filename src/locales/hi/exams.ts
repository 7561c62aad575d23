import type { exams as en } from '../en/exams';

export const exams: typeof en = {
  classRange: 'कक्षा {{minClass}}–{{maxClass}}',
  actions: {
    upcoming: 'तैयार हो जाएँ',
    open: 'परीक्षा दें',
    running: 'परीक्षा जारी रखें',
  },
  catalogue: {
    enrolled: 'नामांकित',
    filterLabel: 'कौन-सी परीक्षाएँ दिखाएँ',
    fromClass: 'कक्षा {{minClass}}+',
    noDate: 'तारीख जल्द',
    showAll: 'सभी परीक्षाएँ देखें',
    filters: {
      all: 'सभी {{examCount}}',
      eligible: 'कक्षा {{classLevel}} के लिए',
      enrolled: 'नामांकित',
    },
    empty: {
      all: 'अभी किसी परीक्षा की घोषणा नहीं हुई है। कुछ दिन बाद देखें।',
      eligible: 'कक्षा {{classLevel}} के लिए अभी कोई परीक्षा नहीं है',
      enrolled: 'आगे कोई परीक्षा नहीं है',
    },
  },
  detail: {
    chooseDate: 'परीक्षा की तारीख',
    correct: 'सही',
    wrong: 'गलत',
    enrolBy: '{{time}} IST से पहले नामांकन करें',
    startWindow: '{{start}} से {{end}} IST के बीच शुरू करें',
    longStartWindow: '{{start}} से {{end}} के बीच शुरू करें',
    markingLater: 'प्रश्नों की संख्या और अंक जल्द बताए जाएँगे।',
    noSyllabus: 'पाठ्यक्रम जल्द बताया जाएगा।',
    notFound: 'यह परीक्षा नहीं मिली',
    overlapTitle: 'इसी समय एक और परीक्षा है',
    overlap: '{{exams}}। एक डिवाइस पर एक समय में एक ही परीक्षा चल सकती है।',
    proctored: 'कैमरा और माइक चालू रहेंगे',
    unproctored: 'कैमरे की ज़रूरत नहीं',
    results: 'नतीजे और रैंक',
    sampleQuestions: 'नमूना प्रश्न',
    syllabus: 'कक्षा {{classLevel}} का पाठ्यक्रम',
  },
  enrol: {
    action: 'नामांकन करें',
    noSession: 'अगली तारीख अभी घोषित नहीं हुई है।',
    notEligible: 'यह परीक्षा कक्षा {{minClass}} से {{maxClass}} के लिए है',
  },
  enrolled: {
    status: 'आपका नामांकन हो गया है',
    seeResults: 'मेरे नतीजे देखें',
    withdraw: 'नाम वापस लें',
    withdrawTitle: 'परीक्षा से नाम वापस लें?',
    withdrawMessage: 'नामांकन बंद होने के बाद आप दोबारा नामांकन नहीं कर सकेंगे।',
    confirmWithdrawal: 'हाँ, नाम वापस लें',
    stayEnrolled: 'नामांकन रहने दें',
  },
};
