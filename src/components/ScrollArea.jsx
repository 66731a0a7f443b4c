import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {use} from 'react';
import {ScrollView} from 'react-native';

import {SheetContext} from './SheetContext';
import {getSheetRefreshProps} from './useRefreshControl';

/** A vertical ScrollView for a screen or a Sheet. */
export function ScrollArea(props) {
  const Component = use(SheetContext) ? SheetScrollView : ScrollView;
  return <Component keyboardShouldPersistTaps="handled" {...props} />;
}

function SheetScrollView(props) {
  const refreshProps = getSheetRefreshProps(props.refreshControl);
  return <BottomSheetScrollView {...refreshProps} {...props} />;
}
