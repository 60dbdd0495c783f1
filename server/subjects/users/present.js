import { declaredIn } from '@freight/domain/contract/trim';
import { User } from '@freight/domain/contract/users';

/** A row of `users` as the API shows it to that user. */
export function presentUser(user, { isAgent }) {
  return {
    ...declaredIn(User, user),
    isNew: user.fullName === null,
    suspended: user.suspendedAt !== null,
    isAgent,
  };
}
