import { SVGRenderer } from 'echarts/renderers';
import type { ReactElement } from 'react';
import { install, type PlotProps } from './engine';
import { usePlot } from './use-plot';

install([SVGRenderer]);

export default function Plot(props: PlotProps): ReactElement {
  return <div ref={usePlot(props)} />;
}
