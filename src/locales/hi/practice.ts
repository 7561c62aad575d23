import type { practice as en } from '../en/practice';

export const practice: typeof en = {
  best: 'बेस्ट {{score}}',
  empty: 'कक्षा {{classLevel}} के अभ्यास प्रश्न जल्द आएँगे',
  examLabel: 'किस परीक्षा का अभ्यास करें',
  intro: 'पहले कुछ प्रश्न हल करें, फिर मॉक टेस्ट दें। आपके अंक यहाँ दिखेंगे।',
  learn: 'सीखें',
  mistakes: 'मेरी गलतियाँ',
  mistakesHint: 'जो प्रश्न गलत होंगे, वे यहाँ मिलेंगे',
  mockTests: 'मॉक टेस्ट',
  mockSummary_one: '{{count}} प्रश्न · {{minutes}} मिनट',
  mockSummary_other: '{{count}} प्रश्न · {{minutes}} मिनट',
  noMocks: 'अभी कोई मॉक टेस्ट नहीं है',
  noMocksHint: 'ऊपर से दूसरी परीक्षा चुनें, या कुछ दिन बाद देखें।',
  resume: 'जारी रखें',
  sampleSummary_one: '{{count}} प्रश्न · बिना इंटरनेट के भी',
  sampleSummary_other: '{{count}} प्रश्न · बिना इंटरनेट के भी',
  start: 'शुरू करें',
  topics: 'इन्हें दोहराएँ',
  tryAgain: 'फिर से दें',
};
