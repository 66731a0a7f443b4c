import {useIsFocused} from '@react-navigation/native';
import {useState} from 'react';

import {IconButton, Screen, ScreenHeader} from '../../../components';
import {useOnshapeOpener} from '../../cadLink';
import {ElementBrowser} from '../components/elements/ElementBrowser';
import {SpaceBar} from '../components/SpaceBar';
import {useSpaceActions} from '../hooks/useSpaceActions';
import {getDefaultRevision} from '../revisions';

export function ElementsScreen({navigation, route}) {
  const {document} = route.params;
  const [revision, setRevision] = useState(
    route.params.revision ?? getDefaultRevision(document),
  );
  const openInOnshape = useOnshapeOpener();
  const isFocused = useIsFocused();
  const showSpace = () => navigation.navigate('Space');
  const {addToSpace, openInSpace} = useSpaceActions(showSpace);

  return (
    <Screen>
      <ScreenHeader title={document.name} onBack={navigation.goBack}>
        <IconButton
          icon="open-in-new"
          label="Open in Onshape"
          role="link"
          variant="card"
          onPress={() => openInOnshape({...document, ...revision})}
        />
      </ScreenHeader>
      <ElementBrowser
        document={document}
        revision={revision}
        isActive={isFocused}
        canPullToRefresh
        onChangeRevision={setRevision}
        onOpen={openInSpace}
        onAdd={addToSpace}
      />
      <SpaceBar onPress={showSpace} />
    </Screen>
  );
}
