import dayjs from 'dayjs';
import i18next, { use as addPlugin } from 'i18next';
import { initReactI18next } from 'react-i18next';

import account from './en/account.json';
import characters from './en/characters.json';
import common from './en/common.json';
import doodle from './en/doodle.json';
import errors from './en/errors.json';
import exportText from './en/export.json';
import generation from './en/generation.json';
import home from './en/home.json';
import legal from './en/legal.json';
import library from './en/library.json';
import onboarding from './en/onboarding.json';
import paywall from './en/paywall.json';
import permissions from './en/permissions.json';
import photo from './en/photo.json';
import prompt from './en/prompt.json';
import settings from './en/settings.json';
import stories from './en/stories.json';
import studio from './en/studio.json';
import templates from './en/templates.json';
import voice from './en/voice.json';

const en = {
  account,
  characters,
  common,
  doodle,
  errors,
  export: exportText,
  generation,
  home,
  legal,
  library,
  onboarding,
  paywall,
  permissions,
  photo,
  prompt,
  settings,
  stories,
  studio,
  templates,
  voice,
};

addPlugin(initReactI18next).init({
  lng: 'en',
  resources: { en },
  defaultNS: 'common',
  initAsync: false,
  // React Native renders text, never markup.
  interpolation: { escapeValue: false },
});

i18next.services.formatter.add('time', (dateTime) => dayjs(dateTime).format('h:mm A'));
