import { BarChart, LineChart } from 'echarts/charts';
import { GridComponent, MarkLineComponent } from 'echarts/components';
import { type EChartsCoreOption, use as install } from 'echarts/core';

install([BarChart, LineChart, GridComponent, MarkLineComponent]);

export { init, use as install } from 'echarts/core';

export interface PlotProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}
