import {BottomSheetScrollView} from '@gorhom/bottom-sheet';
import {use} from 'react';
import {ScrollView} from 'react-native';

import {SheetContext} from './SheetContext';

/** A vertical ScrollView for a screen or a Sheet. */
export function ScrollArea(props) {
  const Component = use(SheetContext) ? BottomSheetScrollView : ScrollView;
  return <Component keyboardShouldPersistTaps="handled" {...props} />;
}
