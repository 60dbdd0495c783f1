export const forms = {
  en: {
    draftRestored: 'You left this unsaved, so we kept it.',
    discard: 'Discard changes',
    notSaved: 'Not saved',
    correct: 'Correct it and save again.',
    offline: 'No connection. What you save is sent when the signal returns.',
    expiry: {
      licence: { past: 'Licence expired on %{date}', soon: 'Licence expires on %{date}' },
      insurance: { past: 'Insurance expired on %{date}', soon: 'Insurance expires on %{date}' },
    },
  },
  es: {
    draftRestored: 'Dejaste esto sin guardar y lo conservamos.',
    discard: 'Descartar cambios',
    notSaved: 'No se guardó',
    correct: 'Corrígelo y guarda de nuevo.',
    offline: 'Sin conexión. Lo que guardes se envía al volver la señal.',
    expiry: {
      licence: { past: 'La licencia venció el %{date}', soon: 'La licencia vence el %{date}' },
      insurance: { past: 'El seguro venció el %{date}', soon: 'El seguro vence el %{date}' },
    },
  },
};
