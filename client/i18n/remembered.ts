import { i18n } from './index';

const MOST_KEPT = 5000;

/**
 * Makes a wrapper for the `t` of one list of namespaces, which keeps its answers.
 * A day's labels take hundreds of look-ups, and most of them repeat.
 */
export function translationMemory() {
  const texts = new Map<string, string>();
  return <T extends (...args: never[]) => unknown>(t: T) =>
    ((...args: never[]) => {
      const key = i18n.language + JSON.stringify(args);
      if (texts.size > MOST_KEPT) texts.clear();
      if (!texts.has(key)) texts.set(key, String(t(...args)));
      return texts.get(key);
    }) as T;
}
