import SvgChart, { SVGRenderer } from '@wuba/react-native-echarts/svgChart';
import type { ReactNode } from 'react';
import type { ChartService, ChartViewProps } from '../services/Services';

function ChartView({ elementRef, width, height }: ChartViewProps): ReactNode {
  return <SvgChart ref={elementRef} style={{ width, height }} handleGesture={false} />;
}

export const deviceChart: ChartService = { ChartView, renderer: SVGRenderer };
