import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {
  AppText,
  Banner,
  Card,
  EmptyState,
  ListRow,
  ScrollArea,
  Sheet,
  Skeleton,
} from '../../../components';
import {getPartSize, isPartSizeApproximate} from '../../../engine/inspection';
import {getErrorMessage} from '../../../errors';
import {usePartDetails} from '../../../queries';
import {spacing} from '../../../theme';
import {selectSelection, useModelAssets} from '../../models';
import {formatMass, formatSize, selectUnits} from '../../preferences';

/** The selected part's size, and its CAD properties. It follows the selection. */
export function PartDetailsSheet({onClose}) {
  const selection = useSelector(selectSelection);
  const assets = useModelAssets(selection?.modelId);
  const node = assets?.partTree.getNode(selection.partId);
  const isPart = node?.kind === 'part';
  return (
    <Sheet title={isPart ? node.name : 'Part details'} onClose={onClose}>
      <ScrollArea contentContainerStyle={styles.content}>
        {isPart ? (
          <PartDetails assets={assets} partIndex={node.partStart} />
        ) : (
          <EmptyState
            isCompact
            icon="gesture-tap"
            title="No part selected"
            message="Tap a part to see its size, material and mass."
          />
        )}
      </ScrollArea>
    </Sheet>
  );
}

function formatPartSize(geometry, units) {
  const text = formatSize(getPartSize(geometry), units);
  return isPartSizeApproximate(geometry) ? `≈ ${text}` : text;
}

function PartDetails({assets: {manifest, batchedModel}, partIndex}) {
  const units = useSelector(selectUnits);
  const {data, error, isFetching, isPaused, refetch} = usePartDetails(
    manifest,
    partIndex,
  );
  const geometry = batchedModel.getPartGeometry(partIndex);
  const cadRowProps = {
    isLoading: isFetching,
    missingText: data ? 'Not set in CAD' : 'Not available',
  };

  return (
    <>
      {isPaused && (
        <Banner
          icon="cloud-off-outline"
          message="You are offline. The rest loads when you reconnect."
        />
      )}
      {error && !isFetching && (
        <Banner
          tone="error"
          message={getErrorMessage(error)}
          action={{title: 'Retry', onPress: () => refetch()}}
        />
      )}
      <Card hasDividers role="list">
        <DetailRow
          icon="ruler-square"
          title="Size"
          value={geometry && formatPartSize(geometry, units)}
          missingText="Not available"
        />
        <DetailRow
          {...cadRowProps}
          icon="pound"
          title="Part number"
          value={data?.partNumber}
        />
        <DetailRow
          {...cadRowProps}
          icon="texture-box"
          title="Material"
          value={data?.materialName}
        />
        <DetailRow
          {...cadRowProps}
          icon="weight"
          title="Mass"
          value={
            data?.massKilograms ? formatMass(data.massKilograms, units) : null
          }
        />
      </Card>
    </>
  );
}

function DetailRow({icon, title, value, missingText, isLoading = false}) {
  const text = value || missingText;
  return (
    <ListRow
      accessible
      role="listitem"
      aria-label={`${title}: ${isLoading ? 'Loading' : text}`}
      icon={icon}
      title={title}
      trailing={
        isLoading ? (
          <Skeleton style={styles.skeleton} />
        ) : (
          <AppText
            selectable
            color={value ? 'label' : 'secondaryLabel'}
            style={styles.value}>
            {text}
          </AppText>
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  skeleton: {width: 96, height: 16},
  value: {maxWidth: '58%', textAlign: 'right'},
});
