// A phone's screen reader follows the system language; only a web page declares its own.
export function declareLanguage() {}
