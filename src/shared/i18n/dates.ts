import {weakMapMemoize} from '@reduxjs/toolkit';
import moment from 'moment';
import 'moment/locale/ko';
import {use} from 'react';
import {utcMidnight, type Day} from '../lib';
import type {Dictionary} from './en';
import {dictionaryFor, LanguageContext, type Language} from './language';

export const datesFor = weakMapMemoize((language: Language) => {
  const format = weakMapMemoize((day: Day, style: keyof Dictionary['dateFormats']) =>
    moment
      .utc(utcMidnight(day))
      .locale(language)
      .format(dictionaryFor(language).dateFormats[style]),
  );
  return {
    format,
    /** Leaves the year out when it is this one. */
    brief: (day: Day, today: Day) =>
      format(day, day.slice(0, 4) === today.slice(0, 4) ? 'short' : 'withYear'),
    weekdays: moment.localeData(language).weekdaysShort(),
  };
});

export const useDates = () => datesFor(use(LanguageContext));
