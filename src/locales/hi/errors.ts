import type { errors as en } from '../en/errors';

export const errors: typeof en = {
  crashTitle: 'कुछ गड़बड़ हो गई',
  crashMessage: 'इसमें आपकी कोई गलती नहीं है, और आपके जवाब सेव हैं। फिर कोशिश करें।',
  loadFailed: 'यह लोड नहीं हुआ',
  notCached: 'इसे देखने के लिए इंटरनेट से जुड़ें।',
  offlineTitle: 'इंटरनेट नहीं है',
  unknown: 'कुछ गड़बड़ हो गई। कृपया फिर कोशिश करें।',
  codes: {
    already_attempted: 'आप यह परीक्षा पहले ही दे चुके हैं।',
    internal_error: 'पदक में अभी कुछ दिक्कत है। थोड़ी देर में फिर कोशिश करें।',
    invalid_request: 'आपकी भरी हुई कोई जानकारी सही नहीं है। कृपया जाँच लें।',
    network_error: 'पदक से संपर्क नहीं हो पाया। इंटरनेट जाँचकर फिर कोशिश करें।',
    not_found: 'यह नहीं मिला। हो सकता है इसे हटा दिया गया हो।',
    session_expired: 'कृपया फिर से साइन इन करें।',
    unexpected_response: 'पदक में अभी कुछ दिक्कत है। थोड़ी देर में फिर कोशिश करें।',
  },
};
