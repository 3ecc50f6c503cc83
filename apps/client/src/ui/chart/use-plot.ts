import type { RefObject } from 'react';
import { useEffect, useRef } from 'react';
import { init, type PlotProps } from './engine';

/** Draws on whatever the returned ref is given to. */
export function usePlot({ option, width, height }: PlotProps): RefObject<null> {
  const surface = useRef(null);
  useEffect(() => {
    const chart = init(surface.current, undefined, { renderer: 'svg', width, height });
    chart.setOption(option);
    return () => chart.dispose();
  }, [option, width, height]);
  return surface;
}
