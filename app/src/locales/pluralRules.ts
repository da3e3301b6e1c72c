// Hermes has no Intl.PluralRules, and without it i18next counts as English does.
import 'intl-pluralrules';
