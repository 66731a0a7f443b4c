import {useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {IconButton, Sheet} from '../../../components';
import {useBackButton} from '../../../services';
import {spacing} from '../../../theme';
import {MAX_MODEL_COUNT, selectModels} from '../../models';
import {useSpaceActions} from '../hooks/useSpaceActions';
import {DocumentBrowser} from './documents/DocumentBrowser';
import {ElementBrowser} from './elements/ElementBrowser';

/** Adds a model without leaving Space, where another screen would end tracking. */
export function ModelPickerSheet({onClose}) {
  const [document, setDocument] = useState(null);
  const modelCount = useSelector(state => selectModels(state).length);
  const {addToSpace} = useSpaceActions(onClose);
  const showDocuments = () => setDocument(null);

  useBackButton(document && showDocuments);

  return (
    <Sheet
      title={document?.name ?? 'Add a model'}
      detail={`${modelCount} of ${MAX_MODEL_COUNT} models`}
      leading={
        document && (
          <IconButton
            icon="arrow-left"
            label="Back to documents"
            onPress={showDocuments}
            style={styles.backButton}
          />
        )
      }
      isExpanded
      onClose={onClose}>
      {document ? (
        <ElementBrowser document={document} onAdd={addToSpace} />
      ) : (
        <DocumentBrowser columnCount={2} onOpenDocument={setDocument} />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backButton: {marginLeft: -spacing.md},
});
