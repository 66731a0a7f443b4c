import {useEffect, useEffectEvent} from 'react';
import {ScrollView} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {Chip, IconButton} from '../../../../components';
import {selectCanEditLayout} from '../../../models';
import {summarizeChanges} from '../../compare/changeText';
import {
  arrangeComparison,
  getPairLabel,
  hasSamePlacement,
  startComparison,
  swapComparison,
} from '../../compare/comparison';
import {useComparablePairs} from '../../compare/useComparablePairs';
import {comparisonEnded, selectComparison} from '../../inspectionSlice';
import {ChangeList} from './ChangeList';
import {ControlRow, PillButton, ToolLayout} from './ToolLayout';

const ARRANGEMENTS = [
  {title: 'Side by side', isOverlaid: false},
  {title: 'Overlay', isOverlaid: true},
];

function includesModel({previous, next}, modelId) {
  return previous.id === modelId || next.id === modelId;
}

function getHeadline(comparison) {
  if (!comparison?.changes) {
    return {title: comparison ? 'Comparing…' : 'Compare versions'};
  }
  return summarizeChanges(comparison.changes);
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
          <PillButton
            title="Add a version"
            icon="plus"
            onPress={onAddVersion}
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
    <ToolLayout
      {...getHeadline(comparison)}
      detail={`From ${getPairLabel(pair)}`}>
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
        <PillButton
          title="Off"
          aria-label="Compare off"
          isSelected={!comparison}
          onPress={() => dispatch(comparisonEnded())}
        />
        {ARRANGEMENTS.map(arrangement => (
          <PillButton
            key={arrangement.title}
            title={arrangement.title}
            isSelected={
              comparison !== null && arrangement.isOverlaid === isOverlaid
            }
            disabled={!arrangement.isOverlaid && !canSeparate}
            onPress={() => selectArrangement(arrangement)}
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
