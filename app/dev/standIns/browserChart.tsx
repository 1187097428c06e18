import { SVGRenderer } from 'echarts/renderers';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { ChartService, ChartViewProps } from '../../src/services/Services';

function ChartView({ elementRef, width, height }: ChartViewProps): ReactNode {
  return <View ref={elementRef} style={{ width, height }} />;
}

export const browserChart: ChartService = { ChartView, renderer: SVGRenderer };
