import { useState } from 'react';

/** Returns `row` as it was when the editor opened, so that the editor outlives its deletion. */
export function useOpenedRow<Row>(row: Row): Row {
  const [openedRow] = useState(row);
  return openedRow;
}
