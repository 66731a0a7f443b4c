import {ScrollView, StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';
import {AppText, Button} from '../../../../components';
import {FULL_SCALE} from '../../../../engine/placement';
import {spacing} from '../../../../theme';
import {selectCanEditLayout} from '../../../models';
import {formatSize, selectUnits} from '../../../preferences';
import {selectDisplayedModels} from '../../displaySelectors';
import {listClearanceRows, listWallRows, summarizeFit} from '../../fitReport';
import {useFitCheck} from '../../hooks/useFitCheck';
import {ControlRow, ToolLayout} from './ToolLayout';

const ROW_HEIGHT = 26;
// Half a row shows that the list scrolls.
const MAX_VISIBLE_ROW_COUNT = 4.5;

/** What to do next while there is no wall or model to measure against. */
function getGuidance({scale}, {canMeasureWalls, wallGaps}) {
  if (scale !== FULL_SCALE) {
    return {title: 'Will it fit?', detail: 'Walls are checked at full size'};
  }
  if (!canMeasureWalls) {
    return {
      title: 'Will it fit?',
      detail: 'Place it in the room to check walls',
    };
  }
  return wallGaps
    ? {
        title: 'No wall found yet',
        detail: 'Point the phone at a wall near the model',
      }
    : {title: 'Checking…', detail: 'Measuring to the walls'};
}

function listSizeRows({sizeMeters, placement: {upAxis}}, units) {
  const footprint = sizeMeters.filter(
    (size, axis) => !upAxis.endsWith('xyz'[axis]),
  );
  return [
    {key: 'size', title: 'Overall size', value: formatSize(sizeMeters, units)},
    {key: 'footprint', title: 'Footprint', value: formatSize(footprint, units)},
  ];
}

export function FitTool({scene, model, onRequestFullScale}) {
  const units = useSelector(selectUnits);
  const canEditLayout = useSelector(selectCanEditLayout);
  const otherModels = useSelector(selectDisplayedModels).filter(
    ({id}) => id !== model.id,
  );
  const fitCheck = useFitCheck(scene, model);
  const {clearances} = fitCheck;
  const wallGaps = fitCheck.wallGaps ?? [];
  const summary = summarizeFit({wallGaps, clearances: clearances ?? []}, units);
  const rows = [
    ...listSizeRows(model, units),
    ...listClearanceRows({model, otherModels, clearances}, units),
    ...listWallRows(wallGaps, scene.getCamera()),
  ];

  return (
    <ToolLayout
      isReadout={summary !== null}
      {...(summary ?? getGuidance(model.placement, fitCheck))}>
      <ScrollView role="list" style={styles.rows}>
        {rows.map(({key, ...row}) => (
          <FitRow key={key} {...row} />
        ))}
      </ScrollView>
      {canEditLayout && model.placement.scale !== FULL_SCALE && (
        <ControlRow>
          <Button
            title="Check walls at 1:1"
            icon="resize"
            variant="tinted"
            isCompact
            onPress={() => onRequestFullScale(model.id)}
            style={styles.button}
          />
        </ControlRow>
      )}
    </ToolLayout>
  );
}

function FitRow({title, value, color}) {
  const textProps = {
    variant: 'secondary',
    numberOfLines: 1,
    maxFontSizeMultiplier: 1.3,
  };
  return (
    <View
      accessible
      role="listitem"
      aria-label={`${title}: ${value}`}
      style={styles.row}>
      <AppText {...textProps} color="secondaryLabel" style={styles.title}>
        {title}
      </AppText>
      <AppText {...textProps} color={color} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  rows: {maxHeight: MAX_VISIBLE_ROW_COUNT * ROW_HEIGHT},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: ROW_HEIGHT,
    paddingHorizontal: spacing.lg,
  },
  title: {flex: 1},
  value: {fontWeight: '500', fontVariant: ['tabular-nums']},
  button: {flex: 1},
});
