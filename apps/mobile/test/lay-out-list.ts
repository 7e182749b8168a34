import { jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { View } from 'react-native';

/** LegendList renders no row before it has a size, and ignores presses until its rows have one. */
export async function layOutList(label: string, rowHeight = 72) {
  jest.spyOn(View.prototype, 'measure').mockImplementation((onMeasure) => onMeasure(0, 0, 390, rowHeight, 0, 0));
  const layout = { x: 0, y: 0, width: 390, height: 800 };
  await fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout } });
}
