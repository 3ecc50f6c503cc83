import { type TextStyle, useWindowDimensions } from 'react-native';
import { ownTextScale } from '@/platform/host';
import { typeScale } from './theme';

export function fontOf(kind: keyof typeof typeScale, mostScale = Infinity): TextStyle {
  const [font, scale] = [typeScale[kind], Math.min(ownTextScale, mostScale)];
  return { ...font, fontSize: font.fontSize * scale, lineHeight: font.lineHeight * scale };
}

/** How much larger than usual the reader has made their text, for what must grow with it. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale * ownTextScale;
}

/** On a small phone, or with large text, things that stand side by side go one above the other. */
export function useIsCramped(): boolean {
  return useWindowDimensions().width / useTextScale() < 340;
}
