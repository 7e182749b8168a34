import { beforeEach, jest } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';

const LIST_LAYOUT = { x: 0, y: 0, width: 390, height: 800 };
const DEFAULT_ROW_HEIGHT = 72;

/** React Native's Jest preset gives every host component the same `measure` mock. */
function mockMeasure(rowHeight: number) {
  jest.spyOn(View.prototype, 'measure').mockImplementation(function (this: unknown, onMeasure) {
    const height = this instanceof ScrollView ? LIST_LAYOUT.height : rowHeight;
    onMeasure(0, 0, LIST_LAYOUT.width, height, 0, 0);
  });
}

// LegendList measures itself on mount, and aborts its initial scroll if it has no size within eight frames.
beforeEach(() => mockMeasure(DEFAULT_ROW_HEIGHT));

/** LegendList renders no row before it has a size, and ignores presses until its rows have one. */
export async function layOutList(label: string, rowHeight = DEFAULT_ROW_HEIGHT) {
  mockMeasure(rowHeight);
  await fireEvent(await screen.findByLabelText(label), 'layout', { nativeEvent: { layout: LIST_LAYOUT } });
}
