export const forms = {
  en: {
    unsaved: 'We kept the changes that you made here. They are not saved yet.',
    discard: 'Discard changes',
    notSaved: 'Not saved',
    correct: 'Correct it and save again.',
    offline: 'No connection. You can still save.',
    clash: {
      help: 'Someone else changed this too. Choose which one stays, then save.',
      theirs: { title: 'Saved now', choose: 'Keep saved' },
      mine: { title: 'Your change', choose: 'Use mine' },
    },
    expiry: {
      licence: { past: 'Licence expired on %{date}', soon: 'Licence expires on %{date}' },
      insurance: { past: 'Insurance expired on %{date}', soon: 'Insurance expires on %{date}' },
      roadworthiness: {
        past: 'Roadworthiness test expired on %{date}',
        soon: 'Roadworthiness test expires on %{date}',
      },
    },
  },
  es: {
    unsaved: 'Conservamos los cambios que hiciste aquí. Aún no están guardados.',
    discard: 'Descartar cambios',
    notSaved: 'No se guardó',
    correct: 'Corrígelo y guarda de nuevo.',
    offline: 'Sin conexión. Aun así puedes guardar.',
    clash: {
      help: 'Alguien más también cambió esto. Elige cuál queda y luego guarda.',
      theirs: { title: 'Guardado', choose: 'Dejar este' },
      mine: { title: 'Tu cambio', choose: 'Usar el mío' },
    },
    expiry: {
      licence: { past: 'La licencia venció el %{date}', soon: 'La licencia vence el %{date}' },
      insurance: { past: 'El seguro venció el %{date}', soon: 'El seguro vence el %{date}' },
      roadworthiness: {
        past: 'La tecnomecánica venció el %{date}',
        soon: 'La tecnomecánica vence el %{date}',
      },
    },
  },
};
