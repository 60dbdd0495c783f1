export const texts = {
  title: { en: 'Filters', es: 'Filtros' },
  apply: { en: 'Apply', es: 'Aplicar' },
  clear: { en: 'Clear filters', es: 'Quitar filtros' },
  status: { en: 'Status', es: 'Estado' },
  any: { en: 'Any', es: 'Cualquiera' },
  dateOf: { en: 'Date of', es: 'Fecha de' },
  dates: { pickup: { en: 'Pickup', es: 'Cargue' }, end: { en: 'End', es: 'Finalización' } },
  from: { en: 'From', es: 'Desde' },
  to: { en: 'To', es: 'Hasta' },
  export: { en: 'Export CSV', es: 'Exportar CSV' },
  fileName: { en: 'services-%{today}.csv', es: 'servicios-%{today}.csv' },
};
