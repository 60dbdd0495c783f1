/** What is wrong with JSON text, as a line such as `photos.0.kind: Invalid option`; null if nothing is. */
export function breachOf(schema, json) {
  const { error } = schema.safeParse(json === undefined ? undefined : JSON.parse(json));
  const describe = ({ path, message }) => [path.join('.'), message].filter(Boolean).join(': ');
  return error ? error.issues.slice(0, 5).map(describe).join('; ') : null;
}
