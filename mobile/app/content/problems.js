export const problems = {
  en: {
    noAnswer: 'The server did not answer. Check your connection and try again.',
    notSaved: 'This was not saved: the phone’s storage may be full. Free some space and try again.',
    signedOut: 'You are signed out.',
    photoLost: 'This photo is no longer on the phone. Please take it again.',
  },
  es: {
    noAnswer: 'El servidor no respondió. Revisa tu conexión e inténtalo de nuevo.',
    notSaved:
      'No se guardó: puede que el teléfono no tenga espacio. Libera espacio e inténtalo de nuevo.',
    signedOut: 'Tu sesión está cerrada.',
    photoLost: 'Esta foto ya no está en el teléfono. Tómala de nuevo.',
  },
};
