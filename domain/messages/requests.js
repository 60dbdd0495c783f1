import { LIMITS } from '../limits.js';

const jsonLimit = `${LIMITS.jsonBytes / 1024} KB`;
const uploadLimit = `${LIMITS.uploadBytes / 1024 / 1024} MB`;

export const requestMessages = {
  not_found: { en: 'Not found', es: 'No se encontró' },
  invalid_input: { en: 'Some of the data is not valid', es: 'Algunos datos no son válidos' },
  value_missing: { en: 'This is required', es: 'Este dato es obligatorio' },
  value_invalid: { en: 'This value is not valid', es: 'Este valor no es válido' },
  malformed_request: { en: 'The request could not be read', es: 'No se pudo leer la solicitud' },
  malformed_json: {
    en: 'The body must be valid JSON, sent as application/json',
    es: 'El cuerpo debe ser JSON válido, enviado como application/json',
  },
  malformed_upload: {
    en: 'An upload must be a whole multipart form with an id and a file',
    es: 'La carga debe ser un formulario multipart completo, con id y file',
  },
  body_too_large: {
    en: `The request is over the limit of ${jsonLimit}`,
    es: `La solicitud supera el límite de ${jsonLimit}`,
  },
  upload_too_large: {
    en: `The photo is over the limit of ${uploadLimit}`,
    es: `La foto supera el límite de ${uploadLimit}`,
  },
  not_a_jpeg: {
    en: 'The photo must be a complete JPEG image',
    es: 'La foto debe ser una imagen JPEG completa',
  },
  media_id_taken: {
    en: 'Another photo already has this id',
    es: 'Otra foto ya tiene este identificador',
  },
  document_missing: {
    en: 'The server does not have this photo. Take it again.',
    es: 'El servidor no tiene esta foto. Tómala de nuevo.',
  },
  media_missing: {
    en: 'The photo has not reached the server',
    es: 'La foto no ha llegado al servidor',
  },
  sign_in_required: { en: 'Sign in to continue', es: 'Inicia sesión para continuar' },
  sign_in_failed: {
    en: 'Google did not confirm this sign-in. Try again.',
    es: 'Google no confirmó este inicio de sesión. Inténtalo de nuevo.',
  },
  refresh_refused: {
    en: 'Your session has ended. Sign in again.',
    es: 'Tu sesión terminó. Inicia sesión de nuevo.',
  },
  refresh_unknown: {
    en: 'The server does not recognise your session. Sign in with the same account to keep what you saved.',
    es: 'El servidor no reconoce tu sesión. Inicia sesión con la misma cuenta para conservar lo que guardaste.',
  },
  agents_only: {
    en: 'Only operations staff can do this',
    es: 'Solo el personal de operaciones puede hacer esto',
  },
  rate_limited: {
    en: 'Too many requests. Wait a moment and try again.',
    es: 'Demasiadas solicitudes. Espera un momento e inténtalo de nuevo.',
  },
  storage_full: {
    en: 'This account has reached its limit of stored photos. Write to support to get more room.',
    es: 'Esta cuenta llegó a su límite de fotos guardadas. Escribe a soporte para tener más espacio.',
  },
  too_many_cancellations: {
    en: 'You have reached the limit of cancellations in 24 hours. Write to support to accept another load today.',
    es: 'Llegaste al límite de cancelaciones en 24 horas. Escribe a soporte para aceptar otra carga hoy.',
  },
  too_many_sockets: {
    en: `This account has reached its limit of ${LIMITS.socketsPerAccount} open connections. Close the app somewhere else.`,
    es: `Esta cuenta llegó a su límite de ${LIMITS.socketsPerAccount} conexiones abiertas. Cierra la app en otro lugar.`,
  },
  unavailable: {
    en: 'The server is not available right now. Try again shortly.',
    es: 'El servidor no está disponible ahora. Inténtalo de nuevo en un momento.',
  },
  server_error: {
    en: 'Something went wrong on the server. Try again.',
    es: 'Algo falló en el servidor. Inténtalo de nuevo.',
  },
  stand_in_refusal: {
    en: 'The test server is set to refuse every change',
    es: 'El servidor de pruebas está configurado para rechazar todo cambio',
  },
};
