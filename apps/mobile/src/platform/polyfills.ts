// Hermes has neither `crypto`, which nanoid needs, nor `Intl.PluralRules`, which i18next needs.
import { getRandomValues } from 'expo-crypto';
import 'intl-pluralrules';

globalThis.crypto ??= { getRandomValues } as Crypto;
