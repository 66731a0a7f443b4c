import {StyleSheet} from 'react-native';

import {
  ScrollArea,
  Skeleton,
  useToast,
  useRefreshControl,
} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {useIsOnline} from '../../../../services';
import {radii, spacing} from '../../../../theme';
import {getModelKey, useDownloadedModels} from '../../../models';
import {createElementItems} from '../../listItems';
import {
  EmptyListState,
  MissingDataState,
  RowsSkeleton,
  StaleDataBanner,
} from '../QueryStates';
import {SectionedList} from '../SectionedList';
import {ElementRow} from './ElementRow';

/** `elementRefs` is undefined until the query has data. */
export function ElementList({
  elementRefs,
  error,
  canPullToRefresh,
  onRefresh,
  onOpen,
  onAdd,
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
    if (downloadedModels.some(model => model.modelKey === modelKey)) {
      return 'downloaded';
    }
    return isOnline ? 'online' : 'unavailable';
  }

  function showNotDownloadedToast() {
    const message = getErrorMessage({code: 'model/not-downloaded'});
    showToast({icon: 'cloud-off-outline', message});
  }

  function renderElement(elementRef, {isFeatured}) {
    const availability = getAvailability(elementRef);
    return (
      <ElementRow
        elementRef={elementRef}
        availability={availability}
        isFeatured={isFeatured}
        onOpen={
          availability === 'unavailable' ? showNotDownloadedToast : onOpen
        }
        onAdd={onAdd}
      />
    );
  }

  return (
    <>
      <StaleDataBanner
        error={error}
        offlineMessage="Downloaded models still open."
        onRetry={onRefresh}
      />
      <SectionedList
        items={createElementItems(elementRefs)}
        renderRow={renderElement}
        refreshControl={canPullToRefresh ? refreshControl : undefined}
        ListEmptyComponent={
          <EmptyListState
            icon="cube-off-outline"
            title="No models here"
            message="Add a Part Studio or an Assembly in Onshape, or choose another version."
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  placeholder: {paddingHorizontal: spacing.lg},
  featuredSkeleton: {aspectRatio: 1.4, marginTop: 40, borderRadius: radii.card},
});
