import type { RefObject } from 'react';
import { useEffect, useRef } from 'react';
import { init, type PlotProps } from './engine';

/** Draws on whatever the returned ref is given to. */
export function usePlot({ option, width, height }: PlotProps): RefObject<null> {
  const surface = useRef(null);
  // Each render makes a new option, and only one that differs is worth drawing.
  const json = JSON.stringify(option);
  useEffect(() => {
    const chart = init(surface.current, undefined, { renderer: 'svg', width, height });
    chart.setOption(JSON.parse(json));
    return () => chart.dispose();
  }, [json, width, height]);
  return surface;
}
