export const loadDrawing = async (kind) => (await import('./atlas')).OUTLINE_MAPS[kind];
