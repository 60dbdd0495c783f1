export const texts = {
  title: { en: 'Manifest', es: 'Manifiesto' },
  help: {
    en: 'Attach its pages as images. The driver’s phone keeps them, to show at a checkpoint without signal.',
    es: 'Adjunta sus páginas como imágenes. El teléfono del conductor las guarda para mostrarlas en un retén sin señal.',
  },
  attach: { en: 'Attach pages', es: 'Adjuntar páginas' },
  files: { en: 'Pages of the manifest', es: 'Páginas del manifiesto' },
  page: { en: 'Page %{number}', es: 'Página %{number}' },
  remove: { en: 'Remove', es: 'Quitar' },
  removeQuestion: { en: 'Remove page %{number}?', es: '¿Quitar la página %{number}?' },
  removeConfirm: { en: 'Remove page', es: 'Quitar página' },
  removeHelp: {
    en: 'It also leaves the driver’s phone.',
    es: 'También se borra del teléfono del conductor.',
  },
};
