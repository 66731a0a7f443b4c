import {renderAsync, screen} from '@testing-library/react-native';
import {Image} from 'expo-image';

import {Icon, Skeleton} from '../../../components';
import {useThumbnailUri} from '../../../queries';
import {Thumbnail} from './Thumbnail';

jest.mock('../../../queries', () => ({useThumbnailUri: jest.fn()}));

test.each([
  ['a skeleton while loading', undefined, Skeleton],
  ['an icon without an image', null, Icon],
  ['the image once it has loaded', 'file:///gear.png', Image],
])('shows only %s', async (_description, uri, expectedType) => {
  useThumbnailUri.mockReturnValue(uri);
  await renderAsync(<Thumbnail subject={{documentId: 'document-1'}} />);
  expect(
    [Skeleton, Icon, Image].filter(type => screen.UNSAFE_queryByType(type)),
  ).toEqual([expectedType]);
});
