/** React Navigation already answers a phone's back button and gesture. */
export const BrowserBack = () => null;
