const PREFIX = 'console.draft.';

/** Text that an agent typed and has not sent. It outlives a reload and an expired session. */
export function draftOf(agent, name) {
  const key = `${PREFIX}${agent.id}.${name}`;
  return {
    read: () => JSON.parse(sessionStorage.getItem(key)),
    write: (value) => sessionStorage.setItem(key, JSON.stringify(value)),
    remove: () => sessionStorage.removeItem(key),
  };
}

export function clearDrafts() {
  for (const key of Object.keys(sessionStorage)) {
    if (key.startsWith(PREFIX)) sessionStorage.removeItem(key);
  }
}
