export const loadDrawing = async () => (await import('./atlas')).OutlineMap;
