import { LIMITS } from '../limits.js';

const megabytes = (bytes) => `${bytes / 1024 / 1024} MB`;

export const sheetMessages = {
  malformed_sheet_upload: {
    en: 'Send a whole multipart form, with the spreadsheet in its part “file”',
    es: 'Envía un formulario multipart completo, con la hoja de cálculo en la parte “file”',
  },
  sheet_too_large: {
    en: `The file is over the limit of ${megabytes(LIMITS.uploadBytes)}. Split it`,
    es: `El archivo supera el límite de ${megabytes(LIMITS.uploadBytes)}. Divídelo`,
  },
  workbook_too_large: {
    en: `The workbook unpacks to over ${megabytes(LIMITS.unpackedBytes)}. Copy the rows into a new one`,
    es: `El libro descomprimido supera los ${megabytes(LIMITS.unpackedBytes)}. Copia las filas en uno nuevo`,
  },
  too_many_rows: {
    en: 'The sheet is over the limit of %{most} rows. Split it',
    es: 'La hoja supera el límite de %{most} filas. Divídela',
  },
  too_many_columns: {
    en: `The sheet is over the limit of ${LIMITS.sheetColumns} columns. Delete those that are not needed`,
    es: `La hoja supera el límite de ${LIMITS.sheetColumns} columnas. Borra las que sobren`,
  },
  sheet_empty: {
    en: 'There are no rows under a header. The first row of the table must name its columns',
    es: 'No hay filas debajo de un encabezado. La primera fila de la tabla debe nombrar sus columnas',
  },
  sheet_unreadable: {
    en: 'This is not a whole CSV or XLSX file. Open it and save it as XLSX, with no password',
    es: 'Este no es un archivo CSV o XLSX completo. Ábrelo y guárdalo como XLSX, sin contraseña',
  },
  sheet_not_utf8: {
    en: 'The accents on line %{line} cannot be read: the file’s encoding is not UTF-8, as when Excel saves a plain CSV. Save it as “CSV UTF-8” or XLSX',
    es: 'No se pueden leer las tildes de la línea %{line}: la codificación del archivo no es UTF-8, como cuando Excel guarda un CSV sencillo. Guárdalo como “CSV UTF-8” o XLSX',
  },
  sheet_quote_open: {
    en: 'A quotation mark opens a cell on line %{line}, and none closes it',
    es: 'Unas comillas abren una celda en la línea %{line} y no se cierran',
  },
  sheet_second_header: {
    en: 'Line %{line} starts another table with other columns. Import each table by itself',
    es: 'En la línea %{line} empieza otra tabla con otras columnas. Importa cada tabla por separado',
  },
  columns_missing: {
    en: 'No column was found for: %{names}. Check the headers',
    es: 'No se encontró una columna para: %{names}. Revisa los encabezados',
  },
  column_missing: { en: 'No column gives this', es: 'Ninguna columna trae este dato' },
  columns_disagree: {
    en: 'Two columns give different values for this',
    es: 'Dos columnas traen valores distintos para este dato',
  },
  row_too_wide: {
    en: 'This row has more cells than the header, so a separator in a value may have moved them',
    es: 'Esta fila tiene más celdas que el encabezado: un separador dentro de un dato pudo correrlas',
  },
  row_hidden: {
    en: 'This row is hidden or filtered out in the workbook',
    es: 'Esta fila está oculta o filtrada en el libro',
  },
  cell_error: {
    en: 'The cell shows %{text} in place of a value',
    es: 'La celda muestra %{text} en lugar de un valor',
  },
  cell_rounded: {
    en: 'The spreadsheet shortened this number to %{text}. Enter all of its digits',
    es: 'La hoja de cálculo abrevió este número como %{text}. Escribe todos sus dígitos',
  },
  cell_garbled: {
    en: 'The accents were garbled by a wrong encoding. Type the text again',
    es: 'Las tildes se dañaron por una codificación equivocada. Escribe el texto de nuevo',
  },
  choice_unknown: {
    en: '“%{text}” is not one of: %{choices}',
    es: '“%{text}” no es una de estas opciones: %{choices}',
  },
  date_is_number: {
    en: 'This date was saved as a plain number. Give its column a date and time format',
    es: 'Esta fecha se guardó como un número. Dale a su columna formato de fecha y hora',
  },
  time_missing: {
    en: 'Add the time of day, such as 08:00',
    es: 'Agrega la hora, como 08:00',
  },
  date_month_first: {
    en: '%{text} has its month first. Write the date as day/month/year or year-month-day',
    es: '%{text} empieza por el mes. Escribe la fecha como día/mes/año o año-mes-día',
  },
  date_order_unclear: {
    en: '%{text} may have its month first, as on line %{line}. Write the date as year-month-day',
    es: '%{text} puede empezar por el mes, como en la línea %{line}. Escribe la fecha como año-mes-día',
  },
  date_far: {
    en: 'This date is weeks away. It was read with its day first: check that',
    es: 'Faltan semanas para esta fecha. Se leyó con el día primero: revísala',
  },
  pickup_passed: {
    en: 'The pickup window has passed, so no driver would see this load',
    es: 'El horario de cargue ya pasó, así que ningún conductor vería esta carga',
  },
  weight_unit_unclear: {
    en: '%{figure} may be tonnes. Write %{figure}000, or %{figure} kg',
    es: '%{figure} pueden ser toneladas. Escribe %{figure}000 o %{figure} kg',
  },
  weight_light: {
    en: 'Check the weight: it is only %{kg} kg',
    es: 'Revisa el peso: son solo %{kg} kg',
  },
  reference_published: {
    en: 'This reference is already published with other values, as load #%{number}',
    es: 'Esta referencia ya está publicada con otros datos, como la carga #%{number}',
  },
  trucks_invalid: {
    en: `Enter 1 to ${LIMITS.trucksPerOffer} trucks`,
    es: `Escribe de 1 a ${LIMITS.trucksPerOffer} camiones`,
  },
};
