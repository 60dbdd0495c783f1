const SCALARS = ['string', 'number', 'boolean', 'enum', 'literal', 'null'];

const keep = (value) => value;
const unlessAbsent = (trim) => (value) => (value == null ? value : trim(value));

/** Returns a function that copies a value without what a schema does not declare. It checks nothing. */
export function trimmerOf({ def }) {
  if (SCALARS.includes(def.type)) return keep;
  if (def.type === 'optional' || def.type === 'nullable') return trimmerOf(def.innerType);
  const trim = CONTAINERS[def.type]?.(def);
  if (!trim) throw new TypeError(`This ${def.type} does not say what it holds. Use shapes.js.`);
  return unlessAbsent(trim);
}

const CONTAINERS = {
  object({ shape, catchall }) {
    if (catchall?.def.type !== 'never') return null;
    const fields = Object.entries(shape).map(([name, field]) => ({ name, trim: trimmerOf(field) }));
    return (value) => {
      const kept = {};
      for (const { name, trim } of fields) {
        if (value[name] !== undefined) kept[name] = trim(value[name]);
      }
      return kept;
    };
  },
  array({ element }) {
    const trim = trimmerOf(element);
    return (items) => items.map(trim);
  },
  record({ valueType }) {
    const trim = trimmerOf(valueType);
    return (map) => Object.fromEntries(Object.keys(map).map((key) => [key, trim(map[key])]));
  },
  union({ discriminator: key, options }) {
    if (!key) return null;
    const trims = new Map(options.map((option) => [option.shape[key].value, trimmerOf(option)]));
    // A newer server on the same database may have stored a variant that this one does not know.
    return (value) => trims.get(value[key])?.(value) ?? { [key]: value[key] };
  },
};

/** The fields of a row, or the columns of a table, that a shape names. */
export function declaredIn({ shape }, source) {
  const kept = {};
  for (const name in shape) if (source[name] !== undefined) kept[name] = source[name];
  return kept;
}
