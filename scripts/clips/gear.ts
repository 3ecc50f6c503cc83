import { along, type Point, plus, radians, turn } from './pose';
import { block, COLORS, curve, disc, stroke } from './shapes';
import { angleTo, type Chain, mixPoints, type Skeleton } from './skeleton';

/** Equipment, as SVG drawn behind the figure or in its hands. */
export interface Gear {
  behind?(figure: Skeleton): string;
  held?(arm: Chain, near: boolean, figure: Skeleton): string;
}

const { steel, pad, ink, accent, green } = COLORS;
const RIM = `stroke="${ink}" stroke-width="2"`;

const fixture = (svg: string): Gear => ({ behind: () => svg });
const inNearHand = (draw: (arm: Chain, figure: Skeleton) => string): Gear => ({
  held: (arm, near, figure) => (near ? draw(arm, figure) : ''),
});
const forearm = ({ joint, end, pitch }: Chain): number => angleTo(joint, end) + pitch;

export const mat = fixture(block('#BFD9CB', -140, -3, 105, 0));
export const box = (left: number, right: number, top: number): Gear => fixture(block(pad, left, 0, right, top));
export const wall = (x: number): Gear => box(x, x + 10, 200);
export const frame = (...points: Point[]): Gear => fixture(stroke(steel, 4, ...points));
export const cushion = (...points: Point[]): Gear => fixture(stroke(pad, 8, ...points));

export function bench(left: number, right: number, top: number): Gear {
  return fixture(
    [left + 8, right - 8].map((x) => stroke(steel, 4, [x, 2], [x, top - 4])).join('') +
      block(pad, left, top - 8, right, top),
  );
}

// The plate is see-through, so that it does not hide the form.
export const barbell = inNearHand(({ end }) => disc(accent, end, 21, `fill-opacity="0.55" ${RIM}`) + disc(ink, end, 3));
export const wideBar = inNearHand(({ end }) => stroke(steel, 4, [-58, end[1]], [58, end[1]]));

/** Its handle lies across the forearm, as a fist holds it. */
function bell(arm: Chain): string {
  const on = (x: number, y: number): Point => plus(arm.end, turn([x, y], -forearm(arm)));
  const head = (x: number): string => stroke(ink, 8, on(x, -4), on(x, 4)) + stroke(accent, 5, on(x, -4), on(x, 4));
  return stroke(steel, 3, on(-9, 0), on(9, 0)) + head(-9) + head(9);
}
export const dumbbells: Gear = { held: bell };
export const dumbbell = inNearHand(bell);

const kettle = (hand: Point, angle: number): string =>
  stroke(ink, 5, hand, along(hand, angle, 8)) + disc(accent, along(hand, angle, 15), 10, RIM);
export const kettlebell = inNearHand(({ end }) => kettle(end, 0));
export const swungKettlebell = inNearHand((arm) => kettle(arm.end, forearm(arm)));
export const sharedKettlebell = inNearHand(({ end }) => kettle([0, end[1]], 0));

export const wheel = inNearHand(({ end }) => disc(accent, end, 10, RIM) + disc(ink, end, 2));
export const medicineBall = inNearHand(({ end }, { ball = plus(end, [5, 0]) }) => disc(accent, ball, 12, RIM));
export const gloves: Gear = { held: ({ end }) => disc(accent, end, 7, RIM) };
export const smallBall: Gear = { behind: ({ ball }) => (ball ? disc(accent, ball, 4, RIM) : '') };

function bat(reach: number, length: number, fill: string): Gear {
  return inNearHand((arm) => {
    const [x, y] = along(arm.end, forearm(arm), reach);
    const head = `<ellipse cx="${x}" cy="${y}" rx="11" ry="${length}" transform="rotate(${forearm(arm)} ${x} ${y})" fill="${fill}" fill-opacity="0.6" ${RIM}/>`;
    return stroke(ink, 3, arm.end, along(arm.end, forearm(arm), reach - length)) + head;
  });
}
export const racquet = bat(42, 16, accent);
export const paddle = bat(22, 13, green);

/** A cable from a pulley on a post. */
export function cable(pulley: Point): Gear {
  return {
    behind: ({ arms }) =>
      block(pad, pulley[0] + 3, 0, pulley[0] + 15, Math.max(pulley[1] + 8, 120)) +
      disc(steel, pulley, 5) +
      stroke(ink, 1.5, pulley, arms[0].end),
  };
}
export const overheadCable: Gear = {
  behind: ({ arms }) =>
    stroke(ink, 1.5, [0, 188], [0, arms[0].end[1]]) + stroke(steel, 4, [-70, 2], [-70, 188], [70, 188], [70, 2]),
};
export const band = inNearHand(({ end }, { arms }) => stroke('#B3261E', 3, end, arms[1].end));
export const wristWeight = inNearHand(
  (arm) =>
    stroke(COLORS.skin, 7, arm.end, along(arm.end, forearm(arm), 10)) +
    disc(accent, along(arm.end, forearm(arm), 11), 7, RIM),
);

export const skippingRope: Gear = {
  behind: ({ arms: [right, left], phase }) => {
    const y = right.end[1] + 140 * Math.cos(radians(phase * 360)) - 6;
    return `<path d="M${left.end} C-70,${y} 70,${y} ${right.end}" fill="none" stroke="${ink}" stroke-width="2"/>`;
  },
};

export const battleRopes: Gear = {
  held: ({ end }, near, { phase }) => {
    const wave = Array.from({ length: 31 }, (_, step) => {
      const t = step / 30;
      return plus(mixPoints(end, [190, 6], t), [
        0,
        (near ? 20 : -20) * Math.sin(t * Math.PI) * Math.sin((phase - t * 2.5) * 2 * Math.PI),
      ]);
    });
    return stroke(near ? ink : steel, 4, ...wave);
  },
};

export const bike: Gear = {
  behind: ({ legs }) =>
    disc(pad, [62, 32], 24) +
    stroke(steel, 5, [-30, 3], [85, 3]) +
    stroke(steel, 5, [20, 3], [20, 32], [-4, 88]) +
    stroke(steel, 5, [20, 32], [62, 32], [52, 104], [72, 108]) +
    stroke(ink, 6, [-14, 90], [8, 90]) +
    stroke(ink, 3, plus(legs[0].end, [8, -7]), [20, 32], plus(legs[1].end, [8, -7])),
};

export const rower: Gear = {
  behind: ({ hip, arms }) =>
    stroke(steel, 5, [-45, 2], [-45, 22], [95, 22], [110, 2]) +
    disc(pad, [112, 44], 24) +
    stroke(ink, 6, [hip[0] - 12, 28], [hip[0] + 12, 28]) +
    stroke(ink, 4, [66, 20], [84, 42]) +
    curve(ink, 1.5, [108, 62], mixPoints([108, 62], arms[0].end, 0.5), arms[0].end),
};
