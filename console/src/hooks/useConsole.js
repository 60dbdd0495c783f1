import { createContext, useContext } from 'react';

export const ConsoleContext = createContext(null);

/**
 * The signed-in `session`, its queue of `replies`, the server's `region`, its date `today`, and the
 * `format` of domain/text.
 */
export const useConsole = () => useContext(ConsoleContext);
