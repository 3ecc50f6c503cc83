import { CUES } from '@club/domain/videos/cues';
import type { Exercise } from '@club/domain/videos/exercises';
import { framesOf, type Movement } from './movement';
import { type Point, plus, turn } from './pose';
import { block, COLORS, curve, disc, stroke } from './shapes';
import { type Chain, mixPoints, type Skeleton, toeOf } from './skeleton';

export const STAGE = { left: 230, width: 410, height: 360 };
const FLOOR_Y = 322;
const LARGEST_SCALE = 1.9;

function drawLeg(leg: Chain, color: string, outwards: number): string {
  const sole: Point[] = outwards
    ? [plus(leg.end, [0, -3]), plus(leg.end, [7 * outwards, -4])]
    : [plus(leg.end, turn([-3, -4], leg.pitch)), toeOf(leg), leg.end];
  return (
    stroke(color, 15, leg.root, leg.joint) + stroke(color, 11, leg.joint, leg.end) + stroke(COLORS.green, 6.5, ...sole)
  );
}

function drawHead({ head, headAngle, shoulder }: Skeleton, front: boolean): string {
  const on = (x: number, y: number): Point => plus(head, turn([x, y], headAngle));
  const face = front
    ? disc(COLORS.skin, on(0, -1.5), 10) + disc(COLORS.ink, on(-4, 0), 1.2) + disc(COLORS.ink, on(4, 0), 1.2)
    : disc(COLORS.skin, on(2, -1.5), 9.5) + disc(COLORS.skin, on(11, -2), 2.2) + disc(COLORS.ink, on(7, 1), 1.2);
  return stroke(COLORS.skin, 8, shoulder, head) + disc(COLORS.ink, on(front ? 0 : -0.5, 1), 10.8) + face;
}

function drawFigure(figure: Skeleton, { gear = [], front = false, edged = false }: Movement): string {
  const { hip, spine, shoulder, arms, legs } = figure;
  const arm = (side: 0 | 1): string => {
    const { root, joint, end } = arms[side];
    const skin = side === 0 || front ? COLORS.skin : COLORS.farSkin;
    return (
      (edged && side === 0 ? stroke(COLORS.edge, 11.5, root, joint, end) : '') +
      stroke(skin, 9.5, root, joint) +
      stroke(skin, 8, joint, end) +
      stroke(COLORS.green, 12, root, mixPoints(root, joint, 0.3))
    );
  };
  const holding = (side: 0 | 1): string =>
    gear.map(({ held }) => held?.(arms[side], side === 0, figure) ?? '').join('');
  const behind = gear.map((item) => item.behind?.(figure) ?? '').join('');
  const chest = mixPoints(shoulder, spine, 0.2);
  if (front) {
    const trunk = `<polygon points="${[arms[0].root, arms[1].root, legs[1].root, legs[0].root].join(' ')}" fill="${COLORS.green}" stroke="${COLORS.green}" stroke-width="11"/>`;
    return (
      behind +
      drawLeg(legs[1], COLORS.ink, -1) +
      drawLeg(legs[0], COLORS.ink, 1) +
      drawHead(figure, true) +
      trunk +
      arm(1) +
      arm(0) +
      holding(1) +
      holding(0)
    );
  }
  const trunk = curve(COLORS.green, 23, mixPoints(hip, spine, 0.15), spine, chest) + disc(COLORS.ink, hip, 11);
  return (
    behind +
    holding(1) +
    arm(1) +
    drawLeg(legs[1], COLORS.farInk, 0) +
    drawHead(figure, false) +
    trunk +
    drawLeg(legs[0], COLORS.ink, 0) +
    arm(0) +
    holding(0)
  );
}

/** The transform that fits the whole movement on the stage. */
function cameraFor(frames: Skeleton[], margin: number): string {
  const points = frames.flatMap(({ head, hip, arms, legs, ball }) => [
    head,
    hip,
    ...[...arms, ...legs].flatMap(({ joint, end }) => [joint, end]),
    ...(ball ? [ball] : []),
  ]);
  const xs = points.map(([x]) => x);
  const [left, right, top] = [Math.min(...xs), Math.max(...xs), Math.max(...points.map(([, y]) => y))];
  const scale = Math.min(
    LARGEST_SCALE,
    STAGE.width / (right - left + 2 * margin),
    (FLOOR_Y - 8) / (top + margin * 0.8),
  );
  return `translate(${STAGE.left + STAGE.width / 2 - ((left + right) / 2) * scale} ${FLOOR_Y}) scale(${scale} ${-scale})`;
}

function wrap(text: string, width: number): string[] {
  return text.match(new RegExp(`\\S.{0,${width - 1}}(?=\\s|$)`, 'g')) ?? [];
}

function drawPanel({ name, category }: Exercise): string {
  let y = 18;
  const lines = (text: string, size: number, weight: number, color: string, gap: number): string => {
    y += gap;
    return wrap(text, Math.floor(355 / size))
      .map((line) => {
        y += size * 1.22;
        return `<text x="20" y="${y}" font-family="Figtree" font-size="${size}" font-weight="${weight}" fill="${color}">${line}</text>`;
      })
      .join('');
  };
  const text = [
    lines(category.toUpperCase(), 14, 700, COLORS.accent, 0),
    lines(name, 27, 700, '#FFFFFF', 2),
    ...(CUES[name] ?? []).map((cue) => lines(cue, 18, 400, '#FFFFFF', 16)),
  ];
  return block(COLORS.green, -4, -4, STAGE.left, STAGE.height + 4) + text.join('');
}

/** One repetition, as an SVG picture for each frame. */
export function drawRepetition(exercise: Exercise, movement: Movement): string[] {
  const frames = framesOf(movement);
  const camera = cameraFor(frames, exercise.equipment.includes('racquet') ? 62 : 36);
  const [width, panel] = [STAGE.left + STAGE.width, drawPanel(exercise)];
  const room =
    block(COLORS.ground, -4, -4, width + 4, STAGE.height) +
    block(COLORS.floor, -4, FLOOR_Y, width + 4, STAGE.height + 4);
  return frames.map(
    (figure) =>
      `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${STAGE.height}">${room}<g transform="${camera}" stroke-linecap="round" stroke-linejoin="round">${drawFigure(figure, movement)}</g>${panel}</svg>`,
  );
}
