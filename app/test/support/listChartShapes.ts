import { fireEvent, screen, within } from '@testing-library/react-native';
import { Path } from 'react-native-svg';

/** Lays out the chart with the accessible `name`, and returns the props of each drawn path. */
export function listChartShapes(name) {
  const chart = screen.getByRole('img', { name });
  fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 320, height: 160 } } });
  return within(chart)
    .UNSAFE_getAllByType(Path)
    .map((path) => path.props);
}
