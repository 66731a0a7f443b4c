import {hasOnshapeUrl} from 'dryfit-functions/shared/onshapeUrls';
import {Keyboard} from 'react-native';

import {SearchField} from '../../../components';

/** A search field that passes text with an Onshape URL to `onPasteLink` instead. */
export function LinkSearchField({
  maxLength,
  onChangeText,
  onPasteLink,
  ...props
}) {
  function changeText(text) {
    if (hasOnshapeUrl(text)) {
      Keyboard.dismiss();
      onPasteLink(text);
    } else {
      // The input's own maxLength would truncate a pasted URL.
      onChangeText(text.slice(0, maxLength));
    }
  }

  return (
    <SearchField
      placeholder="Search, or paste an Onshape link"
      onChangeText={changeText}
      {...props}
    />
  );
}
