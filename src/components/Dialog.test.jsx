import {fireEvent, render, screen} from '@testing-library/react-native';

import {Dialog} from './Dialog';

test.each([
  [false, 1],
  [true, 0],
])(
  'with hasUnsavedInput %s, VoiceOver’s escape gesture calls onClose %i times',
  (hasUnsavedInput, expectedCount) => {
    const onClose = jest.fn();
    render(
      <Dialog
        title="Gap"
        hasUnsavedInput={hasUnsavedInput}
        onClose={onClose}
      />,
    );
    fireEvent(screen.getByText('Gap'), 'accessibilityEscape');
    expect(onClose).toHaveBeenCalledTimes(expectedCount);
  },
);
