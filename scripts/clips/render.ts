// Renders every clip, or those named, with ffmpeg. With --sheet DIR it draws contact sheets of their poses instead.
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { EXERCISES, type Exercise } from '@club/domain/videos/exercises';
import { fromRoot, run } from '../shell';
import { drawRepetition, STAGE } from './draw';
import { FRAMES_A_SECOND, type Movement, repsOf } from './movement';
import { MOVEMENTS } from './movements/all';

const POSES_ON_SHEET = 4;
const CLIPS_ON_SHEET = 24;
const OUTPUT = fromRoot('apps/server/assets/clips');

const { values, positionals } = parseArgs({ allowPositionals: true, options: { sheet: { type: 'string' } } });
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
  const pictures = drawRepetition(exercise, movementOf(exercise));
  const frames = input(exercise.slug, pictures);
  const file = join(OUTPUT, exercise.slug);
  const repeated = `loop=${repsOf(movementOf(exercise)) - 1}:${pictures.length},setpts=N/${FRAMES_A_SECOND}/TB,scale=out_color_matrix=bt709,format=yuv420p`;
  await ffmpeg([
    ...frames,
    '-vf',
    repeated,
    '-c:v',
    'libx264',
    '-preset',
    'slow',
    '-tune',
    'animation',
    '-crf',
    '29',
    '-g',
    '360',
    '-colorspace',
    'bt709',
    '-movflags',
    '+faststart',
    `${file}.mp4`,
  ]);
  const middle = `select=eq(n\\,${Math.floor(pictures.length / 2)}),crop=${STAGE.width}:${STAGE.height}:${STAGE.left}:0,scale=246:-2`;
  await ffmpeg([...frames, '-vf', middle, '-frames:v', '1', '-q:v', '5', `${file}.jpg`]);
}

async function renderSheets(folder: string): Promise<void> {
  const pictures = chosen.flatMap((exercise) => {
    const all = drawRepetition(exercise, movementOf(exercise));
    const label = `<text x="${STAGE.left + 8}" y="352" font-family="Figtree" font-size="30">${exercise.name}</text></svg>`;
    return Array.from(
      { length: POSES_ON_SHEET },
      (_, index) => all[Math.floor((all.length * index) / POSES_ON_SHEET)]?.replace('</svg>', label) ?? '',
    );
  });
  const tiles = `crop=${STAGE.width}:${STAGE.height}:${STAGE.left}:0,scale=164:-1,tile=${POSES_ON_SHEET * 3}x${CLIPS_ON_SHEET / 3}:padding=2`;
  await ffmpeg([...input('sheet', pictures), '-vf', tiles, '-fps_mode', 'passthrough', join(folder, 'sheet-%d.png')]);
}

try {
  mkdirSync(values.sheet ?? OUTPUT, { recursive: true });
  if (values.sheet) await renderSheets(values.sheet);
  else for (const exercise of chosen) await renderClip(exercise);
} finally {
  rmSync(scratch, { recursive: true });
}
