import {useIsFocused} from '@react-navigation/native';
import {useCallback} from 'react';
import {useWindowDimensions} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

import {IconButton, Screen, ScreenHeader} from '../../../components';
import {JoinSessionButton} from '../../session';
import {DocumentBrowser} from '../components/documents/DocumentBrowser';
import {useSpaceActions} from '../hooks/useSpaceActions';
import {useLinkNavigation} from '../links/useLinkNavigation';

const MAX_GRID_WIDTH = 1120;
const MIN_TABLET_CARD_WIDTH = 220;
const MIN_COLUMN_COUNT = 2;

function useColumnCount() {
  const {width, fontScale} = useWindowDimensions();
  const gridWidth = Math.min(width, MAX_GRID_WIDTH);
  const cardWidth = MIN_TABLET_CARD_WIDTH * fontScale;
  return Math.max(MIN_COLUMN_COUNT, Math.floor(gridWidth / cardWidth));
}

export function DocumentsScreen({navigation}) {
  const insets = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const columnCount = useColumnCount();
  const showSpace = () => navigation.navigate('Space');
  const {reopenSpace} = useSpaceActions(showSpace);
  const openLink = useLinkNavigation(navigation);
  const openDocument = useCallback(
    document => navigation.navigate('Elements', {document}),
    [navigation],
  );

  return (
    <Screen edges={['top']} maxWidth={MAX_GRID_WIDTH}>
      <ScreenHeader title="Documents">
        <JoinSessionButton isActive={isFocused} onJoined={showSpace} />
        <IconButton
          icon="cog-outline"
          label="Settings"
          variant="card"
          onPress={() => navigation.navigate('Settings')}
        />
      </ScreenHeader>
      <DocumentBrowser
        columnCount={columnCount}
        bottomInset={insets.bottom}
        isActive={isFocused}
        canPullToRefresh
        onOpenDocument={openDocument}
        onOpenSpace={reopenSpace}
        onPasteLink={openLink}
      />
    </Screen>
  );
}
