// Hermes has neither Intl.PluralRules, which i18next requires, nor crypto.getRandomValues, which uuid requires.
import 'intl-pluralrules';
import 'react-native-get-random-values';
