import {useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Icon,
  ProgressBar,
  Touchable,
  useIsShortLayout,
} from '../../../../components';
import {useBackButton} from '../../../../services';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {selectUnits} from '../../../preferences';
import {useFitScope} from '../../fit/useFitScope';
import {fitCheckComputed} from '../../inspectionSlice';
import {selectMarkedRoom} from '../../room/roomSelectors';
import {createTravelMarks} from '../../travel/travelMarks';
import {
  getTravelHeader,
  listCoverageRows,
  listFindingRows,
  listPendingRows,
} from '../../travel/travelText';
import {isSamePose, useTravelCheck} from '../../travel/useTravelCheck';
import {DetailRows, ToolLayout} from './ToolLayout';
import {TravelControlRow} from './TravelControlRow';

/**
 * Checks the whole travel of `joint` from `pose`, and shows the result. `onMove(pose)`
 * goes to a finding, and is null for a user who may not move the model.
 */
export function TravelPanel({batchedModel, ...props}) {
  useBackButton(props.onClose);
  const [run, setRun] = useState({key: 0, batchedModel});
  const restartCheck = () => setRun({key: run.key + 1, batchedModel});
  // A CAD edit and parts that arrive are checked without a tap.
  if (run.batchedModel !== batchedModel) {
    restartCheck();
  }
  return <TravelRun key={run.key} {...props} onRestart={restartCheck} />;
}

function TravelRun({scene, modelId, pose, joint, onMove, onRestart, onClose}) {
  const dispatch = useDispatch();
  const units = useSelector(selectUnits);
  const {boxes} = useSelector(selectMarkedRoom);
  const maxRowCount = useIsShortLayout() ? 1 : 3;
  // The models are drawn as they are checked: whole and assembled.
  useFitScope();
  const check = {
    ...useTravelCheck(scene, {modelId, pose, joint}),
    modelId,
    joint,
    units,
  };
  const {status, progress, result} = check;
  const findingRows = result ? listFindingRows(check) : [];
  const shownFinding =
    findingRows.find(({finding}) => isSamePose(pose, finding.pose))?.finding ??
    null;

  useEffect(() => {
    dispatch(
      fitCheckComputed(
        createTravelMarks(shownFinding, {modelId, result, boxes, units}),
      ),
    );
  }, [boxes, dispatch, modelId, result, shownFinding, units]);

  if (status === 'running') {
    return (
      <ToolLayout {...getTravelHeader(check)}>
        <View>
          <View style={styles.finding}>
            <ProgressBar
              label="Checking the travel"
              progress={progress}
              style={styles.findingContent}
            />
          </View>
          <DetailRows rows={listPendingRows(check)} maxRowCount={maxRowCount} />
        </View>
        <TravelControlRow
          checkButton={{
            title: `${Math.round(progress * 100)}% checked`,
            disabled: true,
          }}
          sideButton={{title: 'Cancel', icon: 'close', onPress: onClose}}
        />
      </ToolLayout>
    );
  }
  return (
    <ToolLayout {...getTravelHeader(check)}>
      {result && (
        <View>
          {findingRows.map(({finding, ...row}, index) => (
            <FindingRow
              key={index}
              {...row}
              isShown={finding === shownFinding}
              onPress={onMove && (() => onMove(finding.pose))}
            />
          ))}
          <DetailRows
            rows={listCoverageRows(check)}
            maxRowCount={maxRowCount}
          />
        </View>
      )}
      <TravelControlRow
        checkButton={{
          title: 'Check again',
          icon: 'refresh',
          isPrimary: status === 'outdated',
          onPress: onRestart,
        }}
        sideButton={{title: 'Done', icon: 'check', onPress: onClose}}
      />
    </ToolLayout>
  );
}

function FindingRow({text, isContact, isShown, onPress}) {
  const Row = onPress ? Touchable : View;
  return (
    <Row accessible aria-label={text} onPress={onPress} style={styles.finding}>
      <Icon
        name={isContact ? 'alert-circle' : 'arrow-expand-horizontal'}
        size={20}
        color={isContact ? 'error' : 'positive'}
      />
      <AppText
        variant="secondary"
        numberOfLines={3}
        style={styles.findingContent}>
        {text}
      </AppText>
      {onPress && (
        <AppText
          variant="secondary"
          color={isShown ? 'secondaryLabel' : 'primary'}
          style={styles.action}>
          {isShown ? 'Shown' : 'Show'}
        </AppText>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  finding: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  findingContent: {flex: 1},
  action: {fontWeight: '600'},
});
