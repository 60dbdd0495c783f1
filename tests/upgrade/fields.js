const UUID = /[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

export const routeOf = (method, path) => `${method} ${path.split('?')[0].replace(UUID, ':id')}`;

/** Every value's path and type, such as `.items[].payAmount: string`. A null has only its path. */
export function fieldsOf(value, path = '') {
  if (value === null) return [path];
  if (Array.isArray(value)) return value.flatMap((item) => fieldsOf(item, `${path}[]`));
  if (typeof value !== 'object') return [`${path}: ${typeof value}`];
  return Object.entries(value).flatMap(([name, inner]) => fieldsOf(inner, `${path}.${name}`));
}
