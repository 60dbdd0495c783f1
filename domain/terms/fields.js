import { TERMS } from './table.js';

/**
 * A table's single typed values, with an object's parts in its place. Each is its row, with a `name`
 * such as `weightKg` or `site.address`, and `valueIn(offer)`, which is null where there is none.
 */
export const fieldsOf = (table) =>
  Object.entries(table).flatMap(([name, term]) => {
    const valueIn = (offer) => offer?.[name] ?? null;
    if (term.isDerived) return [];
    if (!term.parts) return { ...term, name, valueIn };
    return fieldsOf(term.parts).map((part) => ({
      group: term.group,
      seenWith: term.seenWith,
      ...part,
      isOptional: term.isOptional || part.isOptional,
      name: `${name}.${part.name}`,
      valueIn: (offer) => part.valueIn(valueIn(offer)),
    }));
  });

export const TERM_FIELDS = fieldsOf(TERMS);

export const termField = (name) => TERM_FIELDS.find((field) => field.name === name);
