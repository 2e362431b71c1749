import type { en } from '../en';
import type { Translation } from '../translation';
import { account } from './account';
import { caseLibrary } from './caseLibrary';
import { common } from './common';
import { errors } from './errors';
import { settings } from './settings';
import { sheets } from './sheets';

export const fr: Translation<typeof en> = {
  account,
  caseLibrary,
  common,
  errors,
  settings,
  sheets,
};
