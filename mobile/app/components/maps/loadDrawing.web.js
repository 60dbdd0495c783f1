export const loadDrawing = async () => (await import('./OutlineMap')).OutlineMap;
