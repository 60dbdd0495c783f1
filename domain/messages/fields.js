import { LIMITS } from '../limits.js';

const { lineCharacters, noteCharacters, minCapacityKg, maxCapacityKg, minModelYear, pageRows } =
  LIMITS;

export const fieldMessages = {
  required: { en: 'Fill in this field', es: 'Completa este campo' },
  choice_required: { en: 'Choose an option', es: 'Elige una opción' },
  choice_invalid: {
    en: 'Choose one of the listed options',
    es: 'Elige una de las opciones de la lista',
  },
  photo_required: { en: 'Add a photo', es: 'Agrega una foto' },
  role_required: { en: 'Choose driver, owner or both', es: 'Elige conductor, propietario o ambos' },
  object_expected: { en: 'Send a JSON object', es: 'Envía un objeto JSON' },
  text_expected: { en: 'Enter this as text', es: 'Escribe este dato como texto' },
  text_unreadable: {
    en: 'This text has a character that cannot be saved. Type it again.',
    es: 'El texto tiene un carácter que no se puede guardar. Escríbelo de nuevo.',
  },
  line_too_long: {
    en: `Use ${lineCharacters} characters at most`,
    es: `Usa máximo ${lineCharacters} caracteres`,
  },
  note_too_long: {
    en: `Use ${noteCharacters} characters at most`,
    es: `Usa máximo ${noteCharacters} caracteres`,
  },
  id_invalid: { en: 'Send a UUID', es: 'Envía un UUID' },
  version_invalid: {
    en: 'Send the version number of the record',
    es: 'Envía el número de versión del registro',
  },
  limit_invalid: {
    en: `Ask for 1 to ${pageRows} rows a page`,
    es: `Pide entre 1 y ${pageRows} filas por página`,
  },
  cursor_invalid: {
    en: 'This page is not part of the list. Load the list again.',
    es: 'Esta página no es parte de la lista. Carga la lista de nuevo.',
  },
  national_id_invalid: {
    en: 'Enter the 5 to 12 digits of the national ID',
    es: 'Escribe los 5 a 12 dígitos de la cédula',
  },
  phone_invalid: {
    en: 'Enter the whole phone number, such as 300 123 4567',
    es: 'Escribe el número de teléfono completo, como 300 123 4567',
  },
  licence_number_invalid: {
    en: 'Enter the letters and digits on the licence, 30 at most',
    es: 'Escribe las letras y los dígitos de la licencia, máximo 30',
  },
  plate_invalid: {
    en: 'Enter three letters and three digits, such as ABC123',
    es: 'Escribe tres letras y tres dígitos, como ABC123',
  },
  trailer_plate_invalid: {
    en: 'Enter R or S and five digits, such as R12345',
    es: 'Escribe R o S y cinco dígitos, como R12345',
  },
  trailer_plate_not_local: {
    en: 'Enter the plate as it is on the trailer’s registration card',
    es: 'Escribe la placa como aparece en la tarjeta de registro del remolque',
  },
  model_year_invalid: {
    en: `Enter a year from ${minModelYear} to next year`,
    es: `Escribe un año entre ${minModelYear} y el próximo año`,
  },
  whole_kilograms: {
    en: 'Use whole kilograms, such as 10500',
    es: 'Usa kilogramos enteros, como 10500',
  },
  capacity_out_of_range: {
    en: `Enter a capacity between ${minCapacityKg} and ${maxCapacityKg} kg`,
    es: `Escribe una capacidad entre ${minCapacityKg} y ${maxCapacityKg} kg`,
  },
  weight_out_of_range: {
    en: `Enter a weight between 1 and ${maxCapacityKg} kg`,
    es: `Escribe un peso entre 1 y ${maxCapacityKg} kg`,
  },
  amount_invalid: {
    en: 'Enter an amount above zero, of 12 digits at most, such as 2,500,000',
    es: 'Escribe un valor mayor que cero, de máximo 12 dígitos, como 2.500.000',
  },
  amount_or_zero_invalid: {
    en: 'Enter an amount of 12 digits at most, such as 60,000',
    es: 'Escribe un valor de máximo 12 dígitos, como 60.000',
  },
  amount_other_currency: {
    en: 'This amount names another currency than the offer’s',
    es: 'Este valor está en una moneda distinta a la de la oferta',
  },
  advance_over_pay: {
    en: 'The advance cannot be more than the pay',
    es: 'El anticipo no puede ser mayor que el pago',
  },
  days_invalid: {
    en: 'Enter whole business days, from 0 to 365',
    es: 'Escribe días hábiles completos, de 0 a 365',
  },
  hours_invalid: {
    en: 'Enter hours from 0 to 240, such as 4 or 1.5',
    es: 'Escribe las horas, de 0 a 240, como 4 o 1,5',
  },
  currency_invalid: {
    en: 'Use a three-letter code, such as COP',
    es: 'Usa un código de tres letras, como COP',
  },
  distance_invalid: {
    en: 'Enter a distance between 0.1 and 20000 km',
    es: 'Escribe una distancia entre 0,1 y 20000 km',
  },
  latitude_invalid: {
    en: 'Enter a latitude between -90 and 90',
    es: 'Escribe una latitud entre -90 y 90',
  },
  longitude_invalid: {
    en: 'Enter a longitude between -180 and 180',
    es: 'Escribe una longitud entre -180 y 180',
  },
  position_required: {
    en: 'Send lat and lng to search by distance',
    es: 'Envía lat y lng para buscar por distancia',
  },
  date_invalid: {
    en: 'Enter a real date, as day/month/year or year-month-day',
    es: 'Escribe una fecha real, como día/mes/año o año-mes-día',
  },
  dates_reversed: {
    en: 'The last date cannot be before the first',
    es: 'La fecha final no puede ser anterior a la inicial',
  },
  date_passed: { en: 'Choose today or a later date', es: 'Elige hoy o una fecha posterior' },
  expiry_not_future: {
    en: 'The expiry date must be in the future',
    es: 'La fecha de vencimiento debe ser futura',
  },
  time_invalid: {
    en: 'Enter a date and a time, such as 2030-03-15 08:00',
    es: 'Escribe la fecha y la hora, como 2030-03-15 08:00',
  },
  instant_invalid: {
    en: 'Send an ISO 8601 time with its zone, between the years 1970 and 2999',
    es: 'Envía una hora ISO 8601 con su zona, entre los años 1970 y 2999',
  },
  pickup_ends_before_start: {
    en: 'End the pickup window after it starts',
    es: 'El horario de cargue debe terminar después de empezar',
  },
  delivery_before_pickup: {
    en: 'Set the delivery after the pickup',
    es: 'La entrega debe ser posterior al cargue',
  },
  reject_reason_required: {
    en: 'Say what the owner has to correct',
    es: 'Indica qué debe corregir el propietario',
  },
};
