import type {Dictionary} from '../en';
import {adding} from './adding';
import {backup} from './backup';
import {detail} from './detail';
import {form} from './form';
import {general} from './general';
import {gift} from './gift';
import {lists} from './lists';
import {reminders} from './reminders';
import {settings} from './settings';

export const ko: Dictionary = {
  ...adding,
  ...backup,
  ...detail,
  ...form,
  ...general,
  ...gift,
  ...lists,
  ...reminders,
  ...settings,
};
