import 'echarts/lib/chart/scatter';
import 'echarts/lib/component/grid';
import { init as initChart, use as registerExtension, type EChartsCoreOption } from 'echarts/core';
import { useEffect, useRef, type ReactNode } from 'react';
import { useServices } from '../../services/ServicesContext';

interface ChartProps {
  /** Memoize it: a new object redraws the chart. */
  option: EChartsCoreOption;
  width: number;
  height: number;
}

export function Chart({ option, width, height }: ChartProps): ReactNode {
  const { ChartView, renderer } = useServices().chart;
  const elementRef = useRef<never>(null);

  useEffect(() => {
    registerExtension(renderer);
    const chart = initChart(elementRef.current, null, { renderer: 'svg', width, height });
    chart.setOption({ animation: false, ...option });
    return () => chart.dispose();
  }, [option, renderer, width, height]);

  return <ChartView elementRef={elementRef} width={width} height={height} />;
}
