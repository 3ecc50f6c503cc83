// Renders every clip and its thumbnail, or those named, with ffmpeg. --thumbnails leaves the clips as they are, and
// --sheet DIR draws contact sheets of the key poses instead.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { EXERCISES, type Exercise } from '@club/domain/videos/exercises';
import { fromRoot, run } from '../shell';
import { drawRepetition, STAGE } from './draw';
import { FRAMES_A_SECOND, keyFramesOf, type Movement, repsOf } from './movement';
import { MOVEMENTS } from './movements/all';

const MOST_POSES_ON_SHEET = 9;
const X264 = '-c:v libx264 -preset slow -tune animation -crf 29 -g 360 -colorspace bt709 -movflags +faststart';
const CROP_TO_STAGE = `crop=${STAGE.width}:${STAGE.height}:${STAGE.left}:0`;
const OUTPUT = fromRoot('apps/server/assets/clips');

const { values, positionals } = parseArgs({
  allowPositionals: true,
  options: { sheet: { type: 'string' }, thumbnails: { type: 'boolean' } },
});
const chosen = EXERCISES.filter(({ slug }) => positionals.length === 0 || positionals.includes(slug));
const unknown = positionals.filter((name) => !chosen.some(({ slug }) => slug === name));
if (unknown.length > 0) throw new Error(`No exercise has the slug ${unknown.join(', ')}.`);
const scratch = mkdtempSync(join(tmpdir(), 'club-clips-'));
const fonts = join(scratch, 'fonts.conf');
writeFileSync(
  fonts,
  `<fontconfig><dir>${fromRoot('node_modules/@expo-google-fonts/figtree')}</dir><cachedir>${scratch}</cachedir></fontconfig>`,
);

const ffmpeg = (args: string[]): Promise<string> =>
  run('ffmpeg', ['-loglevel', 'error', '-y', ...args], { env: { FONTCONFIG_FILE: fonts } });
const movementOf = ({ name }: Exercise): Movement => MOVEMENTS[name] as Movement;

/** ffmpeg's arguments for reading these pictures. */
function input(name: string, pictures: string[]): string[] {
  for (const [index, svg] of pictures.entries()) writeFileSync(join(scratch, `${name}-${index}.svg`), svg);
  return ['-framerate', String(FRAMES_A_SECOND), '-i', join(scratch, `${name}-%d.svg`)];
}

async function renderClip(exercise: Exercise): Promise<void> {
  const movement = movementOf(exercise);
  const pictures = drawRepetition(exercise, movement);
  const file = join(OUTPUT, exercise.slug);
  const poster = keyFramesOf(movement)[movement.poster ?? -1] ?? Math.floor(pictures.length / 2);
  const still = input('poster', pictures.slice(poster, poster + 1));
  await ffmpeg([...still, '-vf', CROP_TO_STAGE, '-frames:v', '1', '-q:v', '4', `${file}.jpg`]);
  if (values.thumbnails) return;
  const repeated = `loop=${repsOf(movement) - 1}:${pictures.length},setpts=N/${FRAMES_A_SECOND}/TB,scale=out_color_matrix=bt709,format=yuv420p`;
  await ffmpeg([...input(exercise.slug, pictures), '-vf', repeated, ...X264.split(' '), `${file}.mp4`]);
}

/** Each key pose once, or some of a continuous movement's many. */
function keyPictures(exercise: Exercise): string[] {
  const movement = movementOf(exercise);
  const pictures = drawRepetition(exercise, movement);
  const poses = movement.keys.map(({ time, passing, ...pose }) => JSON.stringify(pose));
  const frames = keyFramesOf(movement).filter((_, index) => poses.indexOf(poses[index] ?? '') === index);
  const every = Math.ceil(frames.length / MOST_POSES_ON_SHEET);
  const label = `<text x="${STAGE.left + 8}" y="352" font-family="Figtree" font-size="26">${exercise.name}</text></svg>`;
  return frames.flatMap((frame, index) => (index % every === 0 && pictures[frame]?.replace('</svg>', label)) || []);
}

async function renderSheets(folder: string): Promise<void> {
  const tiles = `${CROP_TO_STAGE},scale=205:-1,tile=7x5:padding=2`;
  const pictures = input('sheet', chosen.flatMap(keyPictures));
  await ffmpeg([...pictures, '-vf', tiles, '-fps_mode', 'passthrough', join(folder, 'sheet-%d.png')]);
}

try {
  mkdirSync(values.sheet ?? OUTPUT, { recursive: true });
  if (values.sheet) await renderSheets(values.sheet);
  else for (const exercise of chosen) await renderClip(exercise);
} finally {
  rmSync(scratch, { recursive: true });
}
