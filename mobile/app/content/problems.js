export const problems = {
  en: {
    noAnswer: 'The server did not answer. Check your connection and try again.',
    notSaved: 'This was not saved: the phone’s storage may be full. Free some space and try again.',
    bug: 'The app ran into an error of its own. Try again, and tell support if it keeps happening.',
    signedOut: 'You are signed out.',
    photoLost: 'This photo is no longer on the phone. Please take it again.',
  },
  es: {
    noAnswer: 'El servidor no respondió. Revisa tu conexión e inténtalo de nuevo.',
    notSaved:
      'No se guardó: puede que el teléfono no tenga espacio. Libera espacio e inténtalo de nuevo.',
    bug: 'La app tuvo un error. Inténtalo de nuevo y, si sigue pasando, avísale a soporte.',
    signedOut: 'Tu sesión está cerrada.',
    photoLost: 'Esta foto ya no está en el teléfono. Tómala de nuevo.',
  },
};
