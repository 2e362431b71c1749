import { account } from './account';
import { caseLibrary } from './caseLibrary';
import { common } from './common';
import { debrief } from './debrief';
import { errors } from './errors';
import { player } from './player';
import { settings } from './settings';
import { sheets } from './sheets';

export const en = {
  account,
  caseLibrary,
  common,
  debrief,
  errors,
  player,
  settings,
  sheets,
};
