import {z} from 'zod';
import {i18n} from '../locales';

// The page's content policy forbids the generated code that zod would otherwise try.
z.config({jitless: true});

// Lets the browser app start with no network. Browsers offer it only over HTTPS and on localhost.
if ('serviceWorker' in navigator && !__DEV__) {
  window.addEventListener(
    'load',
    () =>
      void navigator.serviceWorker.register('/app/offline.js', {scope: '/app'}),
  );
}

i18n.on('languageChanged', language => {
  document.documentElement.lang = language;
});
