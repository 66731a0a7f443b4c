import {StyleSheet} from 'react-native';

import {
  ScrollArea,
  SearchField,
  Skeleton,
  useToast,
  useRefreshControl,
} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {MAX_SEARCH_LENGTH} from '../../../../search';
import {useIsOnline} from '../../../../services';
import {radii, spacing} from '../../../../theme';
import {getModelKey, useDownloadedModels} from '../../../models';
import {createElementItems} from '../../listItems';
import {SCROLL_ANCHORING} from '../../listSettings';
import {
  EmptyListState,
  MissingDataState,
  RowsSkeleton,
  StaleDataBanner,
} from '../QueryStates';
import {SectionedList} from '../SectionedList';
import {ConfigurationChips} from './ConfigurationChips';
import {ElementRow} from './ElementRow';

/** `elementRefs` is undefined until the query has data. */
export function ElementList({
  elementRefs,
  configurableIds,
  error,
  typedText,
  onChangeText,
  canPullToRefresh,
  onRefresh,
  onOpen,
  onAdd,
  onConfigure,
}) {
  const isOnline = useIsOnline();
  const showToast = useToast();
  const downloadedModels = useDownloadedModels();
  const refreshControl = useRefreshControl(onRefresh);

  if (!elementRefs) {
    return (
      <ScrollArea contentContainerStyle={styles.placeholder}>
        <MissingDataState
          subject="this document"
          error={error}
          onRetry={onRefresh}>
          <Skeleton style={styles.featuredSkeleton} />
          <RowsSkeleton label="Loading Part Studios and Assemblies" />
        </MissingDataState>
      </ScrollArea>
    );
  }

  function getAvailability(elementRef) {
    const modelKey = getModelKey(elementRef);
    const download = downloadedModels.find(
      model => model.modelKey === modelKey,
    );
    if (download) {
      return download.isPartial ? 'partial' : 'downloaded';
    }
    return isOnline ? 'online' : 'unavailable';
  }

  function showNotDownloadedToast() {
    const message = getErrorMessage({code: 'model/not-downloaded'});
    showToast({icon: 'cloud-off-outline', message});
  }

  /** The names come from the listing, because a download's can be out of date. */
  function listDownloadedConfigurations(elementRef) {
    return downloadedModels.flatMap(model => {
      const {configuration, configurationName} = model.elementRef;
      const configuredRef = {...elementRef, configuration, configurationName};
      return configuration && getModelKey(configuredRef) === model.modelKey
        ? [configuredRef]
        : [];
    });
  }

  function renderElement(elementRef, {isFeatured}) {
    const availability = getAvailability(elementRef);
    const downloadedRefs = listDownloadedConfigurations(elementRef);
    const isConfigurable =
      configurableIds.includes(elementRef.elementId) ||
      downloadedRefs.length > 0;
    const chooseElement = onOpen ?? onAdd;
    return (
      <>
        <ElementRow
          elementRef={elementRef}
          availability={availability}
          isFeatured={isFeatured}
          canOpenAlone={Boolean(onOpen)}
          onOpen={
            availability === 'unavailable'
              ? showNotDownloadedToast
              : chooseElement
          }
          onAdd={onAdd}
        />
        {isConfigurable && (
          <ConfigurationChips
            elementRef={elementRef}
            downloadedRefs={downloadedRefs}
            onConfigure={onConfigure}
            onOpen={chooseElement}
          />
        )}
      </>
    );
  }

  const searchText = typedText.trim();
  // In the Add a model sheet, a featured picture would push every row out of view.
  const canFeature = Boolean(onOpen);
  return (
    <>
      <StaleDataBanner
        error={error}
        offlineMessage="Downloaded models still open."
        onRetry={onRefresh}
      />
      <SectionedList
        items={createElementItems(elementRefs, searchText, {canFeature})}
        renderRow={renderElement}
        refreshControl={canPullToRefresh ? refreshControl : undefined}
        keyboardDismissMode="on-drag"
        maintainVisibleContentPosition={SCROLL_ANCHORING}
        ListHeaderComponent={
          elementRefs.length > 1 || typedText !== '' ? (
            <SearchField
              label="Search tabs"
              value={typedText}
              maxLength={MAX_SEARCH_LENGTH}
              onChangeText={onChangeText}
              style={styles.search}
            />
          ) : null
        }
        ListEmptyComponent={<NoElementsState searchText={searchText} />}
      />
    </>
  );
}

function NoElementsState({searchText}) {
  return searchText ? (
    <EmptyListState
      icon="magnify"
      title="No results"
      message={`No Part Studio or Assembly matches “${searchText}”.`}
    />
  ) : (
    <EmptyListState
      icon="cube-off-outline"
      title="No models here"
      message="Add a Part Studio or an Assembly in Onshape, or choose another version."
    />
  );
}

const styles = StyleSheet.create({
  search: {marginTop: spacing.xs},
  placeholder: {paddingHorizontal: spacing.lg},
  featuredSkeleton: {aspectRatio: 1.4, marginTop: 40, borderRadius: radii.card},
});
