import { LIMITS } from '../limits.js';

export const chatMessages = {
  message_empty: {
    en: 'Write a message or add a photo',
    es: 'Escribe un mensaje o agrega una foto',
  },
  message_too_long: {
    en: `A message can have at most ${LIMITS.chatCharacters} characters`,
    es: `Un mensaje puede tener máximo ${LIMITS.chatCharacters} caracteres`,
  },
  message_id_invalid: {
    en: 'A message id is 1 to 100 letters, digits or ASCII signs',
    es: 'El identificador de un mensaje tiene de 1 a 100 letras, dígitos o signos ASCII',
  },
  message_id_taken: {
    en: 'Another message already has this id',
    es: 'Otro mensaje ya tiene este identificador',
  },
  message_service_unknown: {
    en: 'The attached service does not belong to this account',
    es: 'El servicio adjunto no pertenece a esta cuenta',
  },
  seq_invalid: {
    en: 'A message number is a whole number, from 0',
    es: 'El número de un mensaje es un entero, desde 0',
  },
};
