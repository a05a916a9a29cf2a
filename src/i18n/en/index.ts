import { app } from './app';
import { backup } from './backup';
import { common } from './common';
import { detail } from './detail';
import { errors } from './errors';
import { exporting } from './exporting';
import { form } from './form';
import { home } from './home';
import { paywall } from './paywall';
import { photos } from './photos';
import { plants } from './plants';
import { propagation } from './propagation';
import { reminders } from './reminders';
import { rootReveal } from './rootReveal';
import { settings } from './settings';
import { species } from './species';
import { stats } from './stats';

export const english = {
  app,
  backup,
  common,
  detail,
  errors,
  exporting,
  form,
  home,
  paywall,
  photos,
  plants,
  propagation,
  reminders,
  rootReveal,
  settings,
  species,
  stats,
} as const;
