import {act, screen} from '@testing-library/react-native';
import {DeviceEventEmitter, Dimensions} from 'react-native';

import {renderWithProviders} from '../../../__fixtures__/testProviders';
import {ListHeader} from './ListHeader';

test.each([
  [568, 0],
  [844, 2],
])(
  'above the keyboard, a screen %i points high has %i tabs',
  (height, tabCount) => {
    Dimensions.set({window: {width: 390, height, scale: 3, fontScale: 1}});
    renderWithProviders(
      <ListHeader
        threadsByList={{open: [], resolved: []}}
        listName="open"
        query={{isError: false}}
      />,
    );

    act(() => DeviceEventEmitter.emit('keyboardWillShow', {}));

    expect(screen.queryAllByText(/^(Open|Resolved)/)).toHaveLength(tabCount);
  },
);
