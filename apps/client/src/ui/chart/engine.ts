// Each of these installs itself. Metro would keep every chart of the 'echarts/charts' barrel.
import 'echarts/lib/chart/bar';
import 'echarts/lib/chart/line';
import 'echarts/lib/component/gridSimple';
import 'echarts/lib/component/markLine';
import type { EChartsCoreOption } from 'echarts/core';

export { init, use as install } from 'echarts/core';

export interface PlotProps {
  option: EChartsCoreOption;
  width: number;
  height: number;
}
