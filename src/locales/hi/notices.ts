import type { notices as en } from '../en/notices';

export const notices: typeof en = {
  latest: 'ताज़ा सूचनाएँ',
  others: 'दूसरी सूचनाएँ',
  seeAll: 'सभी सूचनाएँ देखें',
  bellLabel: 'सूचनाएँ, {{unreadCount}} नई',
  unreadLabel: 'नई: {{summary}}',
  markAllRead: 'सब पढ़ लीं',
  openResult: 'मेरा नतीजा देखें',
  openExam: 'परीक्षा देखें',
  empty: {
    title: 'अभी कोई सूचना नहीं है',
    message: 'परीक्षा की तारीखों और नतीजों की खबरें यहाँ दिखेंगी।',
  },
  missing: {
    title: 'यह सूचना यहाँ नहीं है',
    message: 'इसे हटा दिया गया है, या यह किसी दूसरे छात्र के लिए है।',
  },
  permission: {
    allowTitle: 'नोटिफ़िकेशन की अनुमति दें',
    allowHint: 'इसके बिना यह डिवाइस रिमाइंडर और नतीजों की खबर नहीं दिखा सकता।',
    blockedTitle: 'ब्राउज़र में नोटिफ़िकेशन बंद हैं',
    blockedHint: 'वेब पते के पास वाले आइकन पर टैप करें और नोटिफ़िकेशन की अनुमति दें।',
    alarmTitle: 'रिमाइंडर समय पर पाएँ',
    alarmHint: '“अलार्म और रिमाइंडर” की अनुमति दें, वरना वे देर से आ सकते हैं।',
  },
  channels: {
    notices: 'सूचनाएँ और नतीजे',
    reminders: 'परीक्षा के रिमाइंडर',
  },
  reminders: {
    dayBefore: {
      title: 'कल {{name}} की परीक्षा है',
      body: '{{exam}} का समय: {{start}}। आज रात बैटरी चार्ज कर लें।',
    },
    minutesBefore: {
      title: '{{name}}, आपकी परीक्षा {{time}} IST पर शुरू होगी',
      body: 'शांत जगह पर बैठें, फिर यहाँ टैप करके {{exam}} के लिए तैयार हो जाएँ।',
    },
  },
};
