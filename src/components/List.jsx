import {useBottomSheetScrollableCreator} from '@gorhom/bottom-sheet';
import {FlashList} from '@shopify/flash-list';
import {use} from 'react';
import {useWindowDimensions, View} from 'react-native';

import {SheetContext} from './SheetContext';
import {getSheetRefreshProps} from './useRefreshControl';

/** A FlashList that fills the remaining height of a screen or a Sheet. */
export function List(props) {
  const {height} = useWindowDimensions();
  const ListComponent = use(SheetContext) ? SheetFlashList : FlashList;
  // Until a sheet is measured its height is unbounded, and every row mounts.
  return (
    <View style={{flex: 1, maxHeight: height}}>
      <ListComponent keyboardShouldPersistTaps="handled" {...props} />
    </View>
  );
}

function SheetFlashList(props) {
  const ScrollComponent = useBottomSheetScrollableCreator();
  return (
    <FlashList
      renderScrollComponent={ScrollComponent}
      overrideProps={getSheetRefreshProps(props.refreshControl)}
      {...props}
    />
  );
}
