import {render, screen} from '@testing-library/react-native';
import {Dimensions} from 'react-native';

import {LinkSearchField} from './LinkSearchField';

test.each([
  [390, 1, 'Search, or paste an Onshape link'],
  [320, 2, 'Search, or paste a link'],
])(
  'at %d pt and font scale %d, the placeholder is "%s"',
  async (width, fontScale, expected) => {
    Dimensions.set({window: {width, height: 844, scale: 3, fontScale}});

    render(<LinkSearchField label="Search documents" value="" />);

    expect(await screen.findByPlaceholderText(expected)).toBeOnTheScreen();
  },
);
