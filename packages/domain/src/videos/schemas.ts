import { z } from 'zod';
import { id, instant, line, requiredLine, wholeNumber } from '../common/schemas';
import { EQUIPMENT, VIDEO_CATEGORIES } from './exercises';

export const LARGEST_VIDEO_MB = 500;

export const videoDetails = z.object({
  title: requiredLine(100),
  category: z.enum(VIDEO_CATEGORIES, 'Choose a category'),
  equipment: z.array(z.enum(EQUIPMENT)).max(EQUIPMENT.length).default([]),
});
export type VideoDetails = z.infer<typeof videoDetails>;

export const linkedVideo = videoDetails.extend({
  url: line(2000).check(z.url({ protocol: /^https$/, error: 'Enter the https:// address of an MP4 file' })),
  durationSec: wholeNumber(1, 86_400),
});
export const videoChanges = videoDetails.extend(linkedVideo.pick({ url: true, durationSec: true }).partial().shape);

/** An upload's body is the file, so its details are in the address, with the equipment separated by commas. */
export const uploadQuery = videoDetails.extend({
  equipment: z
    .string()
    .default('')
    .transform((text): unknown[] => text.split(',').filter(Boolean))
    .pipe(videoDetails.shape.equipment.unwrap()),
});

export const videoView = videoDetails
  .required()
  .extend({
    id,
    source: z.enum(['clip', 'upload', 'link']),
    /** The name in the catalogue of the exercise that a clip shows, whatever its title is now. */
    exercise: z.string().nullable(),
    durationSec: z.int(),
    url: z.string(),
    thumbUrl: z.string().nullable(),
    positionSec: z.int(),
    watchedAt: instant.nullable(),
  })
  .meta({ id: 'Video' });

export const positionInput = z.object({ seconds: wholeNumber(0, 86_400) });
