export const isOpsRoute = (url) => url === '/ops' || url.startsWith('/ops/');
export const isWrite = (method) => method !== 'GET' && method !== 'HEAD';
