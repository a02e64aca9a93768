// What Hermes lacks: plural rules for i18next, and random numbers for uuid.
import 'intl-pluralrules';
import { getRandomValues } from 'expo-crypto';

if (!('crypto' in globalThis)) Object.assign(globalThis, { crypto: { getRandomValues } });
