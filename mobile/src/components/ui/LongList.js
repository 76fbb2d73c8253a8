// Left out of the folder's index, so that the first screen loads without the list library.
import { FlashList } from '@shopify/flash-list';
import { ListCell } from '../../lib/ListCell';

// A list must follow its order, and not hold on to the row that happened to be on top.
const FOLLOW_THE_ORDER = { disabled: true };

/** A list that draws only the rows in sight. Takes FlashList's props and ref. */
export const LongList = (props) => (
  <FlashList
    CellRendererComponent={ListCell}
    maintainVisibleContentPosition={FOLLOW_THE_ORDER}
    keyboardShouldPersistTaps="handled"
    keyboardDismissMode="on-drag"
    {...props}
  />
);
