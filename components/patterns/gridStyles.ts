import { StyleSheet } from 'react-native';

const CELL_PADDING = 2;

/** Seven cells a row. The width is rounded down so that the seventh never wraps. */
export const gridStyles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -CELL_PADDING },
  cell: { width: '14.28%', padding: CELL_PADDING },
});
