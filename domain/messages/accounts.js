export const accountMessages = {};
