import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { fixed } from './theme';

/** The club's motif: the corner of a court and a ball, behind whatever stands on deep green. */
export function CourtLines(): ReactElement {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, { pointerEvents: 'none' }]}>
      <Svg width="100%" height="100%" viewBox="0 0 360 180" preserveAspectRatio="xMaxYMid slice">
        <Path
          d="M210 -10 130 190M240 -10 170 190M420 -10 380 190M196 26H420M222 42H420M192 128H420M320 42 300 128"
          stroke={fixed.onGreen}
          strokeOpacity={0.12}
          strokeWidth={1.5}
          fill="none"
        />
        <Circle cx={350} cy={112} r={5} fill={fixed.accent} />
      </Svg>
    </View>
  );
}
