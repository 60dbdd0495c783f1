// A text is `{en, es}`, and a file of texts is a tree of them.

export const LANGUAGES = ['en', 'es'];

/** The same tree, with each text in one language. */
export function inLanguage(texts, language) {
  if (language in texts) return texts[language];
  return Object.fromEntries(
    Object.entries(texts).map(([name, branch]) => [name, inLanguage(branch, language)]),
  );
}

/**
 * Returns `t('path.of.key', params)`. As in the app, a placeholder is `%{name}`, and a text given
 * as `{one, other}` is chosen by `params.count`.
 */
export function translator(texts, language) {
  return (key, params = {}) => {
    const found = key.split('.').reduce((branch, name) => branch?.[name], texts);
    const text = found?.one ? found[params.count === 1 ? 'one' : 'other'] : found;
    return text?.[language]?.replace(/%\{(\w+)\}/g, (_, name) => params[name]) ?? key;
  };
}
