import { createContext, useContext } from 'react';

export const ConsoleContext = createContext(null);

/** The signed-in `session`, the server's `region`, and `format` for that region. */
export const useConsole = () => useContext(ConsoleContext);
