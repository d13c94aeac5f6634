import {createContext, use} from 'react';
import {en, type Dictionary} from './en';
import {ko} from './ko';

export const DICTIONARIES = {en, ko};

export type Language = keyof typeof DICTIONARIES;

const isLanguage = (code: string | undefined): code is Language => code === 'en' || code === 'ko';

/** The first of the user's preferred languages that the app speaks. */
export const languageOf = (tags: string[]): Language =>
  tags.map(tag => tag.toLowerCase().split(/[-_]/)[0]).find(isLanguage) ?? 'en';

export const dictionaryFor = (language: Language): Dictionary => DICTIONARIES[language];

export const LanguageContext = createContext<Language>('en');

export const useStrings = (): Dictionary => dictionaryFor(use(LanguageContext));
