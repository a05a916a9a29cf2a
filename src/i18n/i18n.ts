import { createInstance } from 'i18next';
import { initReactI18next } from 'react-i18next';
import { english } from './en';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof english };
  }
}

const i18n = createInstance();

void i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation: english } },
  initAsync: false,
  // React Native renders strings as text, so HTML escaping would show entities to the user.
  interpolation: { escapeValue: false },
});

/** For code outside React. Components call `useTranslation`. */
export const t = i18n.t;
