export const requestMessages = {
  not_found: { en: 'Not found', es: 'No se encontró' },
};
