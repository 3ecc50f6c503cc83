import type { Point } from './pose';

export const COLORS = {
  ground: '#F6F5F1',
  floor: '#E2E1DA',
  ink: '#15201B',
  farInk: '#66736C',
  green: '#0F5C40',
  accent: '#D7F25C',
  skin: '#D39A6F',
  farSkin: '#A9744E',
  edge: '#7A4E30',
  steel: '#7D8982',
  pad: '#B9C2BC',
};

const written = (points: Point[]): string => points.map(([x, y]) => `${x.toFixed(1)},${y.toFixed(1)}`).join(' ');

export function stroke(color: string, width: number, ...points: Point[]): string {
  return `<polyline points="${written(points)}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function curve(color: string, width: number, from: Point, control: Point, to: Point): string {
  return `<path d="M${written([from])} Q${written([control, to])}" fill="none" stroke="${color}" stroke-width="${width}"/>`;
}

export function disc(color: string, [x, y]: Point, radius: number, more = ''): string {
  return `<circle cx="${x.toFixed(1)}" cy="${y.toFixed(1)}" r="${radius}" fill="${color}" ${more}/>`;
}

export function block(color: string, left: number, bottom: number, right: number, top: number): string {
  return `<rect x="${left}" y="${bottom}" width="${right - left}" height="${top - bottom}" rx="2" fill="${color}"/>`;
}
