/** What a JSON Web Token says of itself, unverified. Nothing, if it is not one. */
export function claimsOf(token) {
  try {
    const claims = token.split('.')[1].replaceAll('-', '+').replaceAll('_', '/');
    return JSON.parse(atob(claims.padEnd(Math.ceil(claims.length / 4) * 4, '=')));
  } catch {
    return {};
  }
}
