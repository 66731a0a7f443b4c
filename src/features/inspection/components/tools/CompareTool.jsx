import {useEffect, useEffectEvent} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Button, Chip, IconButton} from '../../../../components';
import {selectCanEditLayout} from '../../../models';
import {
  arrangeComparison,
  getRevisionLabel,
  hasSamePlacement,
  startComparison,
  swapComparison,
} from '../../comparison';
import {useComparablePairs} from '../../hooks/useComparablePairs';
import {comparisonEnded, selectComparison} from '../../inspectionSlice';
import {ChangeList} from './ChangeList';
import {ControlRow, ToolLayout} from './ToolLayout';

const ARRANGEMENTS = [
  {title: 'Side by side', isOverlaid: false},
  {title: 'Overlay', isOverlaid: true},
];

function getPairLabel({previous, next}) {
  return `${getRevisionLabel(previous)} to ${getRevisionLabel(next)}`;
}

function getDetail(pair) {
  const detail = `From ${getPairLabel(pair)}`;
  return pair.previous.isDetailReduced || pair.next.isDetailReduced
    ? `${detail} · reduced detail can hide small changes`
    : detail;
}

function includesModel({previous, next}, modelId) {
  return previous.id === modelId || next.id === modelId;
}

function getTitle(comparison) {
  if (!comparison?.changes) {
    return comparison ? 'Comparing…' : 'Compare versions';
  }
  const changeCount = comparison.changes.length;
  return `${changeCount || 'No'} ${changeCount === 1 ? 'part' : 'parts'} changed`;
}

export function CompareTool({model, onAddVersion}) {
  const canEditLayout = useSelector(selectCanEditLayout);
  const {pairs, isLoading} = useComparablePairs();
  if (isLoading) {
    return <ToolLayout title="Comparing…" detail="Finding the older version" />;
  }
  if (pairs.length > 0) {
    return <Comparison pairs={pairs} activeModelId={model.id} />;
  }
  return (
    <ToolLayout
      title="Compare two versions"
      detail={`${canEditLayout ? 'Add' : 'Ask the host to add'} another version of ${model.elementRef.name}`}>
      {canEditLayout && (
        <ControlRow>
          <Button
            title="Add a version"
            icon="plus"
            variant="tinted"
            isCompact
            onPress={onAddVersion}
            style={styles.wide}
          />
        </ControlRow>
      )}
    </ToolLayout>
  );
}

/** The compared pair in its chosen direction, or else the one to offer. */
function choosePair(pairs, comparison, activeModelId) {
  const comparedPair = pairs
    .flatMap(pair => [pair, {previous: pair.next, next: pair.previous}])
    .find(
      ({previous, next}) =>
        previous.id === comparison?.previousModelId &&
        next.id === comparison.nextModelId,
    );
  return (
    comparedPair ??
    pairs.find(pair => includesModel(pair, activeModelId)) ??
    pairs[0]
  );
}

function Comparison({pairs, activeModelId}) {
  const dispatch = useDispatch();
  const canEditLayout = useSelector(selectCanEditLayout);
  const comparison = useSelector(selectComparison);
  const pair = choosePair(pairs, comparison, activeModelId);
  const {previous, next} = pair;
  const isOverlaid = Boolean(comparison?.overlay);
  const canSeparate = canEditLayout || !hasSamePlacement(pair);

  function ensureComparison() {
    if (!comparison) {
      dispatch(startComparison(pair));
    }
  }

  const handleOpen = useEffectEvent(ensureComparison);
  useEffect(() => {
    handleOpen();
  }, []);

  function selectArrangement(arrangement) {
    ensureComparison();
    dispatch(arrangeComparison(arrangement.isOverlaid));
  }

  function isCurrentPair(otherPair) {
    return (
      includesModel(otherPair, previous.id) && includesModel(otherPair, next.id)
    );
  }

  function selectPair(otherPair) {
    if (!isCurrentPair(otherPair)) {
      dispatch(startComparison(otherPair));
    }
  }

  return (
    <ToolLayout title={getTitle(comparison)} detail={getDetail(pair)}>
      {pairs.length > 1 && (
        <ScrollView horizontal showsHorizontalScrollIndicator={false}>
          <ControlRow>
            {pairs.map(otherPair => (
              <Chip
                key={otherPair.previous.id + otherPair.next.id}
                title={getPairLabel(otherPair)}
                isSelected={isCurrentPair(otherPair)}
                onPress={() => selectPair(otherPair)}
              />
            ))}
          </ControlRow>
        </ScrollView>
      )}
      <ControlRow>
        <Chip
          title="Off"
          aria-label="Compare off"
          isSelected={!comparison}
          onPress={() => dispatch(comparisonEnded())}
          style={styles.chip}
        />
        {ARRANGEMENTS.map(arrangement => (
          <Chip
            key={arrangement.title}
            title={arrangement.title}
            isSelected={
              comparison !== null && arrangement.isOverlaid === isOverlaid
            }
            disabled={!arrangement.isOverlaid && !canSeparate}
            onPress={() => selectArrangement(arrangement)}
            style={styles.chip}
          />
        ))}
        <IconButton
          icon="swap-horizontal"
          label="Swap old and new"
          disabled={!comparison}
          onPress={() => dispatch(swapComparison(comparison))}
        />
      </ControlRow>
      {comparison?.changes?.length > 0 && (
        <ChangeList comparison={comparison} />
      )}
    </ToolLayout>
  );
}

const styles = StyleSheet.create({
  wide: {flex: 1},
  chip: {flexGrow: 1, flexShrink: 1, paddingHorizontal: 6},
});
