import {useCallback, useState} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {IconButton, Sheet} from '../../../components';
import {findIndexedDocument} from '../../../queries';
import {useBackButton, useServices} from '../../../services';
import {spacing} from '../../../theme';
import {MAX_MODEL_COUNT, selectModels} from '../../models';
import {useSpaceActions} from '../hooks/useSpaceActions';
import {useLinkOpener} from '../links/useLinkOpener';
import {getDefaultRevision} from '../revisions';
import {DocumentBrowser} from './documents/DocumentBrowser';
import {ElementBrowser} from './elements/ElementBrowser';

/**
 * Adds a model without leaving Space, where another screen would end tracking.
 * With `initialDocumentId`, it opens on that document's versions.
 */
export function ModelPickerSheet({initialDocumentId, onAdd, onClose}) {
  const {queryClient} = useServices();
  const [document, setDocument] = useState(() =>
    findIndexedDocument(queryClient, initialDocumentId),
  );
  const [revision, setRevision] = useState(null);
  const modelCount = useSelector(state => selectModels(state).length);
  const showDocument = useCallback((nextDocument, nextRevision = null) => {
    setDocument(nextDocument);
    setRevision(nextRevision);
  }, []);
  const {addToSpace} = useSpaceActions(handleAdded);
  const openLink = useLinkOpener({
    isAdding: true,
    onSpaceChanged: handleAdded,
    onOpenDocument: showDocument,
  });
  const showDocuments = () => setDocument(null);

  function handleAdded() {
    onAdd?.();
    onClose();
  }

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
      heightFraction={1}
      onClose={onClose}>
      {document ? (
        <ElementBrowser
          document={document}
          revision={revision ?? getDefaultRevision(document)}
          initialPanel={
            document.documentId === initialDocumentId ? 'revisions' : null
          }
          onChangeRevision={setRevision}
          onAdd={addToSpace}
        />
      ) : (
        <DocumentBrowser
          columnCount={2}
          onOpenDocument={showDocument}
          onPasteLink={openLink}
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  backButton: {marginLeft: -spacing.md},
});
