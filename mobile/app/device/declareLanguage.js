/** A phone's screen reader already speaks the system's language, which the app follows. */
export function declareLanguage() {}
