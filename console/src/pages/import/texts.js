export const texts = {
  title: { en: 'Import loads', es: 'Importar cargas' },
  offers: { en: 'Offers', es: 'Ofertas' },
  template: { en: 'Download the template', es: 'Descargar la plantilla' },
  templateName: { en: 'loads.xlsx', es: 'cargas.xlsx' },
  anotherFile: { en: 'Use another file', es: 'Usar otro archivo' },
  discardQuestion: { en: 'Discard your corrections?', es: '¿Descartar tus correcciones?' },
  source: {
    drop: { en: 'Drop a CSV or XLSX file here', es: 'Suelta aquí un archivo CSV o XLSX' },
    limits: {
      en: 'One row for each truck, up to %{rows} rows and %{megabytes} MB. You see them before anything is published.',
      es: 'Una fila por camión, hasta %{rows} filas y %{megabytes} MB. Las verás antes de publicar.',
    },
    choose: { en: 'Choose a file', es: 'Elegir un archivo' },
    oneAtATime: { en: 'Drop one file at a time.', es: 'Suelta un solo archivo a la vez.' },
    paste: { en: 'Or paste rows, with their header', es: 'O pega las filas, con su encabezado' },
    pasted: { en: 'Pasted rows', es: 'Filas pegadas' },
    preview: { en: 'Preview', es: 'Ver las filas' },
  },
  reading: { en: 'Reading…', es: 'Leyendo…' },
  retry: { en: 'Try again', es: 'Reintentar' },
  readAsWindows: { en: 'Read it as Windows Excel', es: 'Leerlo como Excel de Windows' },
  sheet: { en: 'Sheet', es: 'Hoja' },
  oneSheet: { en: 'Each sheet is published by itself.', es: 'Cada hoja se publica por separado.' },
  columns: {
    title: { en: 'Columns', es: 'Columnas' },
    shipperHelp: {
      en: 'A known shipper brings back their columns.',
      es: 'Un remitente conocido recupera sus columnas.',
    },
    unknown: {
      en: 'Say what these columns hold. It is remembered for this shipper. A date and its hour can both go to one time.',
      es: 'Indica qué traen estas columnas. Se recordará para este remitente. Una fecha y su hora pueden ir al mismo horario.',
    },
    missing: {
      en: 'No column gives these. What you enter here goes to every row.',
      es: 'Ninguna columna trae estos datos. Lo que escribas aquí va en todas las filas.',
    },
    known: {
      one: { en: '1 column recognised', es: '1 columna reconocida' },
      other: { en: '%{count} columns recognised', es: '%{count} columnas reconocidas' },
    },
    remembered: { en: 'As last time for %{name}', es: 'Como la última vez para %{name}' },
    settled: {
      en: 'Some rows are already published with these columns. A change would publish them twice.',
      es: 'Ya hay filas publicadas con estas columnas. Un cambio las publicaría dos veces.',
    },
    unnamed: { en: 'No header', es: 'Sin encabezado' },
    choose: { en: 'Choose…', es: 'Elige…' },
    leaveOut: { en: 'Leave it out', es: 'No usarla' },
  },
  tabs: {
    all: { en: 'All', es: 'Todas' },
    check: { en: 'To check', es: 'Por revisar' },
    ready: { en: 'Ready', es: 'Listas' },
    unchanged: { en: 'Published', es: 'Publicadas' },
  },
  states: {
    ready: { en: 'Ready', es: 'Lista' },
    doubtful: { en: 'Check', es: 'Revisar' },
    invalid: { en: 'Error', es: 'Error' },
    held: { en: 'Held back', es: 'Retenida' },
    skipped: { en: 'Left out', es: 'Excluida' },
    unchanged: { en: 'Published', es: 'Publicada' },
  },
  rows: {
    title: { en: 'Rows', es: 'Filas' },
    show: { en: 'Rows to show', es: 'Filas que se muestran' },
    line: { en: 'Line', es: 'Línea' },
    lineNumber: { en: 'Line %{line}', es: 'Línea %{line}' },
    state: { en: 'Status', es: 'Estado' },
    publishLine: { en: 'Publish line %{line}', es: 'Publicar la línea %{line}' },
    editLine: { en: 'Edit line %{line}', es: 'Editar la línea %{line}' },
    held: {
      en: 'Tick this line to publish it anyway.',
      es: 'Marca esta línea para publicarla de todos modos.',
    },
    lacksColumns: {
      en: 'It needs what Columns asks for, above.',
      es: 'Le falta lo que se pide arriba, en Columnas.',
    },
    openEarlier: { en: 'Open load #%{number}', es: 'Abrir la carga #%{number}' },
    none: {
      en: 'No rows here. All shows the whole sheet.',
      es: 'Aquí no hay filas. En Todas ves la hoja completa.',
    },
  },
  leftBehind: {
    one: {
      en: '1 row stays out until you see to it.',
      es: '1 fila queda por fuera hasta que la revises.',
    },
    other: {
      en: '%{number} rows stay out until you see to them.',
      es: '%{number} filas quedan por fuera hasta que las revises.',
    },
  },
  unmatched: {
    one: { en: '1 unknown column is not read.', es: '1 columna desconocida no se lee.' },
    other: {
      en: '%{number} unknown columns are not read.',
      es: '%{number} columnas desconocidas no se leen.',
    },
  },
  publish: {
    one: { en: 'Publish 1 load', es: 'Publicar 1 carga' },
    other: { en: 'Publish %{number} loads', es: 'Publicar %{number} cargas' },
  },
  publishing: { en: 'Publishing…', es: 'Publicando…' },
  done: {
    created: {
      one: { en: '1 load published.', es: '1 carga publicada.' },
      other: { en: '%{number} loads published.', es: '%{number} cargas publicadas.' },
    },
    unchanged: {
      one: { en: '1 load was already published.', es: '1 carga ya estaba publicada.' },
      other: {
        en: '%{number} loads were already published.',
        es: '%{number} cargas ya estaban publicadas.',
      },
    },
  },
};
