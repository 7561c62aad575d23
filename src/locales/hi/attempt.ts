import type { attempt as en } from '../en/attempt';

export const attempt: typeof en = {
  title: 'आपका टेस्ट',
  backToHome: 'होम पर जाएँ',
  countOfTotal: '{{total}} में से {{number}}',
  mockStart: {
    questions_one: 'प्रश्न',
    questions_other: 'प्रश्न',
    minutes_one: 'मिनट',
    minutes_other: 'मिनट',
    marks: 'अंक',
    sections: 'खंड',
    sectionSummary_one:
      '{{count}} प्रश्न · सही पर {{correct}} · गलत पर {{wrong}}',
    sectionSummary_other:
      '{{count}} प्रश्न · सही पर {{correct}} · गलत पर {{wrong}}',
    instructions: 'शुरू करने से पहले',
    timerTitle: 'टाइमर रुकता नहीं है',
    timerMessage: 'समय पूरा होते ही टेस्ट अपने आप जमा हो जाएगा।',
    reviewTitle: 'पक्का नहीं है? निशान लगा दें',
    reviewMessage: 'जमा करने से पहले आप कोई भी जवाब बदल सकते हैं।',
    offlineTitle: 'न कैमरा चाहिए, न इंटरनेट',
    offlineMessage: 'यह टेस्ट जितनी बार चाहें, दे सकते हैं।',
    offlineNote: 'आप यह टेस्ट ऑफ़लाइन दे सकते हैं। इंटरनेट आने पर स्कोर मिलेगा।',
    start: 'टेस्ट शुरू करें',
  },
  player: {
    timeLeft: 'बचा समय {{countdown}}',
    timeWarning_one: '{{count}} मिनट से कम समय बचा है',
    timeWarning_other: '{{count}} मिनट से कम समय बचा है',
    answeredCount: 'हल किए: {{answeredCount}}',
    progress: 'हल किए गए प्रश्न',
    marksCorrect_one: '{{marks}} अंक',
    marksCorrect_other: '{{marks}} अंक',
    marksWrong: 'गलत पर {{marks}}',
    mark: 'निशान लगाएँ',
    unmark: 'निशान हटाएँ',
    clear: 'जवाब मिटाएँ',
    finish: 'पूरा करें',
    submit: 'जमा करें',
    shortcuts:
      'कीबोर्ड: A से {{lastLetter}} जवाब · तीर से आगे-पीछे · M निशान · Backspace मिटाएँ · S जमा करें',
    exitBlocked: 'बाहर जाने से पहले परीक्षा जमा करें।',
    reopened: 'आपके पास अभी समय है। हल करते रहें!',
  },
  save: {
    saved: 'सभी जवाब सेव हैं',
    saving: 'सेव हो रहा है…',
    offline: 'जवाब ऑफ़लाइन सेव हैं। हल करते रहें।',
    signInRequired: 'आपके जवाब यहाँ सुरक्षित हैं। इन्हें भेजने के लिए फिर से साइन इन करें।',
    signIn: 'फिर से साइन इन करें',
    refused: 'कुछ जवाब स्वीकार नहीं हो पाए। कृपया परीक्षा टीम को बताएँ।',
    storageFailed:
      'इस डिवाइस पर जवाब सेव नहीं हो पाए। पदक खुला रखें और इंटरनेट से जुड़े रहें।',
  },
  palette: {
    title: 'सभी प्रश्न',
    cell: 'प्रश्न {{number}}, {{status}}',
    statuses: {
      answered: 'जवाब दिया',
      visited: 'जवाब नहीं दिया',
      marked: 'निशान लगाया',
      notVisited: 'देखा नहीं',
      answeredMarked: 'जवाब दिया, निशान भी',
    },
  },
  submit: {
    title: { exam: 'परीक्षा जमा करें?', mock: 'टेस्ट जमा करें?' },
    confirm: { exam: 'परीक्षा जमा करें', mock: 'टेस्ट जमा करें' },
    cancel: 'हल करते रहें',
    unanswered_one: '{{count}} प्रश्न का जवाब बाकी है।',
    unanswered_other: '{{count}} प्रश्नों के जवाब बाकी हैं।',
    allAnswered: 'आपने सभी प्रश्नों के जवाब दे दिए हैं।',
    isFinal: 'जमा करने के बाद आप जवाब बदल नहीं पाएँगे।',
    counts: { answered: 'हल किए', unanswered: 'बाकी', marked: 'निशान वाले' },
  },
  leave: {
    title: 'टेस्ट से बाहर जाएँ?',
    message:
      'आपके जवाब सेव हैं, पर टाइमर चलता रहेगा। आप इसे “अभ्यास” से फिर खोल सकते हैं।',
    confirm: 'बाहर जाएँ',
  },
  takenOver: {
    title: 'परीक्षा दूसरे डिवाइस पर जारी है',
    message: 'डिवाइस बदलने से पहले यहाँ दिए गए जवाब भी गिने जाएँगे।',
    continueHere: 'इसी डिवाइस पर जारी रखें',
  },
  otherTab: {
    title: 'यह टेस्ट दूसरे टैब में खुला है',
    message: 'उसी टैब में जारी रखें, या उसे बंद करके यहाँ फिर कोशिश करें।',
  },
  submitted: {
    confirmed: {
      titles: {
        manual: 'शाबाश, {{name}}!',
        deadline: 'समय पूरा हुआ, {{name}}!',
        backgroundLimit: 'आपकी परीक्षा खत्म हो गई',
      },
      messages: {
        manual: '{{title}} के आपके जवाब जमा हो गए हैं।',
        deadline: '{{title}} के आपके जवाब अपने आप जमा हो गए हैं।',
        backgroundLimit:
          'आप कई बार ऐप से बाहर गए, इसलिए {{title}} के जवाब अपने आप जमा हो गए।',
      },
      answerCount: 'मिले जवाब',
    },
    pending: {
      titles: { phone: 'इस फ़ोन में सेव है', device: 'इस डिवाइस में सेव है' },
      messages: {
        manual: 'आपके जवाब सुरक्षित हैं। इनका हम तक पहुँचना अभी बाकी है।',
        deadline: 'समय पूरा हुआ। आपके जवाब सुरक्षित हैं। इनका हम तक पहुँचना अभी बाकी है।',
        backgroundLimit:
          'आप कई बार ऐप से बाहर गए, इसलिए परीक्षा खत्म हो गई। आपके जवाब सुरक्षित हैं। इनका हम तक पहुँचना अभी बाकी है।',
      },
      answerCount: 'सेव हुए जवाब',
    },
    refused: {
      title: 'कुछ जवाब देर से पहुँचे',
      message:
        'वे टेस्ट बंद होने के बाद पहुँचे, इसलिए गिने नहीं जा सके। उससे पहले पहुँचे जवाब गिने जाएँगे।',
    },
    offlineTitle: 'जल्दी इंटरनेट से जुड़ें',
    offlineMessage: 'पदक खुला रखें, जवाब अपने आप पहुँच जाएँगे।',
    getHelp: 'मदद लें',
    submittedAt: 'जमा हुआ',
    finishedAt: 'पूरा हुआ',
    timeUsed: 'लगा समय',
    resultsTitle: 'नतीजे {{date}} को',
    resultsMessage: 'नतीजे आते ही हम आपको बता देंगे।',
    seeAnalysis: 'मेरा विश्लेषण देखें',
  },
};
