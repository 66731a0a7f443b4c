import {ROOT_NODE_ID} from 'dryfit-functions/shared/partTree';
import {useMemo, useState} from 'react';
import {Keyboard} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Sheet} from '../../../components';
import {useBillOfMaterials} from '../../../queries';
import {parseSearchTerms} from '../../../search';
import {
  createPartFlags,
  pickParts,
  selectCanEditLayout,
  selectSelection,
  setPartVisibility,
  useShownMicroversionId,
} from '../../models';
import {selectUnits} from '../../preferences';
import {useHiddenParts} from '../hooks/useHiddenParts';
import {useMatchHighlight} from '../hooks/useMatchHighlight';
import {useStructureRows} from '../hooks/useStructureRows';
import {addBillOfMaterials, searchGroups, sumKnownMass} from '../partGroups';
import {formatMassNote, formatSummary} from '../structureText';
import {PartList} from './PartList';
import {PropertiesNote} from './PropertiesNote';
import {MatchFooter, SelectionFooter} from './StructureFooter';
import {StructureToolbar} from './StructureToolbar';
import {StructureTree} from './StructureTree';

/** The Tree and Parts lists of the active model, which is the one that holds the selection. */
export function IndexedSheet({model, structureIndex, assets, onClose}) {
  const dispatch = useDispatch();
  const selection = useSelector(selectSelection);
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const [listName, setListName] = useState('tree');
  const [search, setSearch] = useState({text: '', earlierSelection: null});
  const terms = useMemo(() => parseSearchTerms(search.text), [search.text]);
  const isFiltered = terms.length > 0;
  const isTree = listName === 'tree';

  const microversionId = useShownMicroversionId(model.id);
  const query = useBillOfMaterials(model.elementRef, {
    microversionId,
    isEnabled: isFiltered || !isTree,
  });
  const index = useMemo(
    () =>
      query.data
        ? addBillOfMaterials(structureIndex, query.data.rows)
        : structureIndex,
    [structureIndex, query.data],
  );
  const {partTree, groups} = index;
  const {partCount} = partTree;
  // Numbers and materials rarely change in an edit, but the mass does.
  const isMassCurrent = query.data?.microversionId === microversionId;
  const knownMass = useMemo(
    () => sumKnownMass(isMassCurrent ? groups : []),
    [groups, isMassCurrent],
  );

  const selectedNodeId = selection?.partId ?? null;
  const treeRows = useStructureRows(
    index,
    isTree ? search.text : '',
    selectedNodeId,
  );
  const partRows = useMemo(
    () => (isTree ? null : searchGroups(groups, terms)),
    [groups, isTree, terms],
  );
  const result = isTree ? treeRows : partRows;
  const hiddenParts = useHiddenParts(partTree, model.viewState.hiddenPartIds);
  const selectedFlags = useMemo(
    () => createPartFlags(partTree, selection?.partIds ?? []),
    [partTree, selection],
  );

  // A selection that is newer than the search replaces its matches.
  const showsMatches =
    isFiltered &&
    result.matchedPartCount > 0 &&
    (!selection || selection === search.earlierSelection);
  useMatchHighlight(model.id, showsMatches ? result : null);

  function selectNodes(partIds) {
    Keyboard.dismiss();
    dispatch(
      pickParts({modelId: model.id, partIds, isFramed: partIds.length === 1}),
    );
  }

  function showAllParts() {
    dispatch(
      setPartVisibility({
        modelId: model.id,
        partIds: [ROOT_NODE_ID],
        isVisible: true,
      }),
    );
  }

  const {hiddenPartCount} = hiddenParts;
  const detail = formatSummary({
    partCount,
    matchedPartCount: isFiltered ? result.matchedPartCount : null,
    hiddenPartCount,
    knownMass,
    units,
  });
  const listProps = {
    model,
    assets,
    searchText: search.text,
    selectedFlags,
    selectedNodeId,
    onSelect: selectNodes,
  };
  return (
    <Sheet title="Structure" detail={detail} onClose={onClose}>
      <StructureToolbar
        searchText={search.text}
        listName={listName}
        onSearchTextChange={text =>
          setSearch({text, earlierSelection: selection})
        }
        onListChange={setListName}
        onShowAll={hiddenPartCount > 0 && canEditLayout ? showAllParts : null}
      />
      {isTree ? (
        <StructureTree
          {...listProps}
          rows={treeRows}
          isNodeHidden={hiddenParts.isNodeHidden}
          footer={isFiltered ? <PropertiesNote query={query} /> : null}
        />
      ) : (
        <PartList
          {...listProps}
          groups={partRows.visibleGroups}
          terms={terms}
          hiddenFlags={hiddenParts.hiddenFlags}
          header={
            <PropertiesNote
              query={query}
              loadedText={
                isFiltered
                  ? null
                  : formatMassNote({partCount, knownMass, units})
              }
            />
          }
        />
      )}
      {showsMatches && (
        <MatchFooter
          matchCount={result.matchedPartCount}
          onSelectAll={() => selectNodes(result.listMatchedIds())}
        />
      )}
      {!showsMatches && selection && (
        <SelectionFooter
          model={model}
          partTree={partTree}
          selection={selection}
        />
      )}
    </Sheet>
  );
}
