import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { ReactElement } from 'react';
import type { PlotProps } from './engine';
import { install } from './engine';
import { usePlot } from './use-plot';

install([SVGRenderer]);

export default function Plot(props: PlotProps): ReactElement {
  return <SvgChart ref={usePlot(props)} handleGesture={false} />;
}
