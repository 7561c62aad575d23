import type { en } from '../en';
import { attempt } from './attempt';
import { auth } from './auth';
import { common } from './common';
import { dates } from './dates';
import { deletion } from './deletion';
import { errors } from './errors';
import { exams } from './exams';
import { help } from './help';
import { home } from './home';
import { legal } from './legal';
import { navigation } from './navigation';
import { notices } from './notices';
import { practice } from './practice';
import { proctoring } from './proctoring';
import { profile } from './profile';
import { questions } from './questions';
import { results } from './results';
import { settings } from './settings';
import { starterExams } from './starterExams';
import { states } from './states';
import { uploads } from './uploads';

export const hi: typeof en = {
  attempt,
  auth,
  common,
  dates,
  deletion,
  errors,
  exams,
  help,
  home,
  legal,
  navigation,
  notices,
  practice,
  proctoring,
  profile,
  questions,
  results,
  settings,
  starterExams,
  states,
  uploads,
};
