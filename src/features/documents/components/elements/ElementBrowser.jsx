import {useState} from 'react';

import {EmptyState, TouchBlocker} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {useBackButton} from '../../../../services';
import {useElementRefs} from '../../hooks/useElementRefs';
import {ConfigurationPanel} from './ConfigurationPanel';
import {ElementList} from './ElementList';
import {ElementToolbar} from './ElementToolbar';
import {RevisionList} from './RevisionList';

/**
 * A document's Part Studios and Assemblies, for a screen or a sheet. Without
 * `onOpen`, tapping an element adds it. `isActive` is false under another screen.
 */
export function ElementBrowser({
  document,
  revision,
  initialPanel = null,
  isActive = true,
  canPullToRefresh = false,
  onChangeRevision,
  onOpen,
  onAdd,
}) {
  const [openPanel, setOpenPanel] = useState(initialPanel);
  const [configuredId, setConfiguredId] = useState(null);
  const [typedText, setTypedText] = useState('');
  const {elementRefs, configurableIds, error, isAccessLost, refetch} =
    useElementRefs(document, revision, {isActive});

  useBackButton(isActive && openPanel ? () => setOpenPanel(null) : null);

  if (isAccessLost) {
    return (
      <EmptyState
        icon="file-cancel-outline"
        title="No longer available"
        message={getErrorMessage({code: 'cad/no-access'})}
      />
    );
  }

  function selectRevision(selectedRevision) {
    onChangeRevision(selectedRevision);
    setOpenPanel(null);
  }

  function configureElement({elementId}) {
    setConfiguredId(elementId);
    setOpenPanel('configuration');
  }

  function renderContent() {
    if (openPanel === 'revisions') {
      return (
        <RevisionList
          document={document}
          selectedRevision={revision}
          onSelect={selectRevision}
        />
      );
    }
    if (openPanel === 'configuration' && elementRefs?.length > 0) {
      return (
        <ConfigurationPanel
          elementRefs={elementRefs}
          selectedId={configuredId ?? configurableIds[0]}
          onSelect={setConfiguredId}
          onOpen={onOpen}
          onAdd={onAdd}
        />
      );
    }
    return (
      <ElementList
        elementRefs={elementRefs}
        configurableIds={configurableIds}
        error={error}
        typedText={typedText}
        onChangeText={setTypedText}
        canPullToRefresh={canPullToRefresh}
        onRefresh={refetch}
        onOpen={onOpen}
        onAdd={onAdd}
        onConfigure={configureElement}
      />
    );
  }

  return (
    <>
      <ElementToolbar
        document={document}
        revision={revision}
        openPanel={openPanel}
        onTogglePanel={panel =>
          setOpenPanel(panel === openPanel ? null : panel)
        }
      />
      {renderContent()}
      <TouchBlocker />
    </>
  );
}
