import { currentLocale, i18n } from '@/i18n';

function showLanguage() {
  document.documentElement.lang = currentLocale();
}

function keepForOffline() {
  // Missing on plain HTTP, and refused when site data is blocked. The app runs without it.
  navigator.serviceWorker?.register('/service-worker.js').catch(() => {});
}

export function preparePage() {
  showLanguage();
  i18n.on('languageChanged', showLanguage);
  if (!__DEV__) window.addEventListener('load', keepForOffline);
}

/** Makes the next navigator open on its first screen. */
export function forgetAddress() {
  history.replaceState(null, '', '/');
}
