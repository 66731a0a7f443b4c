import {hasOnshapeUrl} from 'dryfit-functions/shared/onshapeUrls';
import {Keyboard} from 'react-native';

import {SearchField, useIsNarrowLayout} from '../../../components';

/** A search field that passes text with an Onshape URL to `onPasteLink` instead. */
export function LinkSearchField({
  maxLength,
  onChangeText,
  onPasteLink,
  ...props
}) {
  const placeholder = useIsNarrowLayout()
    ? 'Search, or paste a link'
    : 'Search, or paste an Onshape link';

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
      placeholder={placeholder}
      onChangeText={changeText}
      {...props}
    />
  );
}
