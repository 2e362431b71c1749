import type { en } from '../en';
import type { Translation } from '../translation';
import { account } from './account';
import { caseLibrary } from './caseLibrary';
import { common } from './common';
import { debrief } from './debrief';
import { errors } from './errors';
import { home } from './home';
import { paywall } from './paywall';
import { player } from './player';
import { practice } from './practice';
import { progress } from './progress';
import { recovery } from './recovery';
import { settings } from './settings';
import { sheets } from './sheets';

export const fr: Translation<typeof en> = {
  account,
  caseLibrary,
  common,
  debrief,
  errors,
  home,
  paywall,
  player,
  practice,
  progress,
  recovery,
  settings,
  sheets,
};
