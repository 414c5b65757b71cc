// Hermes has neither `crypto` nor `Intl.PluralRules`. FormatJS's plural rules would also need `Intl.Locale`.
import 'react-native-get-random-values';
import 'intl-pluralrules';
