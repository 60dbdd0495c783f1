import { file, id, shape, text } from './shapes.js';

export const Upload = shape({ id, remoteUrl: text });
export const Jpeg = file('image/jpeg');
