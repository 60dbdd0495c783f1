/** A row of `users` as the API shows it to that user. */
export function presentUser({ deletedAt, ...user }, { isAgent }) {
  return { ...user, isNew: user.fullName === null, isAgent };
}
