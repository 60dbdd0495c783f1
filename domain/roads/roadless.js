// Where freight arrives by river, sea or air. Model-labelled: the Ministry lists no route to these,
// but it lists none to many towns that do have a road.
const DEPARTMENTS = ['Amazonas', 'Guainía', 'San Andrés y Providencia', 'Vaupés'];
const TOWNS_BY_DEPARTMENT = {
  Antioquia: ['Murindó', 'Vigía del Fuerte'],
  Caquetá: ['Solano'],
  Cauca: ['Guapi', 'López de Micay', 'Timbiquí'],
  Chocó: [
    'Acandí',
    'Alto Baudó',
    'Bahía Solano',
    'Bajo Baudó',
    'Bojayá',
    'Carmen del Darién',
    'El Litoral del San Juan',
    'Juradó',
    'Medio Atrato',
    'Nuquí',
    'Sipí',
    'Unguía',
  ],
  Guaviare: ['Miraflores'],
  Nariño: [
    'El Charco',
    'Francisco Pizarro',
    'La Tola',
    'Mosquera',
    'Olaya Herrera',
    'Roberto Payán',
    'Santa Bárbara',
  ],
  Putumayo: ['Puerto Leguízamo'],
};

/** Whether a truck can drive to a town from the rest of the country. */
export const hasRoad = ({ name, department }) =>
  !DEPARTMENTS.includes(department) && !TOWNS_BY_DEPARTMENT[department]?.includes(name);
