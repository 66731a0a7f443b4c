import {useIsFocused} from '@react-navigation/native';

import {Screen, ScreenHeader} from '../../../components';
import {ElementBrowser} from '../components/elements/ElementBrowser';
import {SpaceBar} from '../components/SpaceBar';
import {useSpaceActions} from '../hooks/useSpaceActions';

export function ElementsScreen({navigation, route}) {
  const {document} = route.params;
  const isFocused = useIsFocused();
  const showSpace = () => navigation.navigate('Space');
  const {addToSpace, openInSpace} = useSpaceActions(showSpace);

  return (
    <Screen>
      <ScreenHeader title={document.name} onBack={navigation.goBack} />
      <ElementBrowser
        document={document}
        isActive={isFocused}
        canPullToRefresh
        onOpen={openInSpace}
        onAdd={addToSpace}
      />
      <SpaceBar onPress={showSpace} />
    </Screen>
  );
}
