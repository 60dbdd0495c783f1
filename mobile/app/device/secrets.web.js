const KEY = 'freight.session';

export const secrets = {
  read: async () => JSON.parse(localStorage.getItem(KEY)),
  write: async (value) => localStorage.setItem(KEY, JSON.stringify(value)),
  clear: async () => localStorage.removeItem(KEY),
};
