import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { photoId, record } from './fields.js';

export const manifestPagesSchema = record({
  mediaIds: z
    .array(photoId, 'photo_required')
    .min(1, 'photo_required')
    .max(LIMITS.manifestPages, 'manifest_page_limit'),
});
