import {useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText, Icon, List, Touchable} from '../../../../components';
import {useIsOnline} from '../../../../services';
import {
  createThemedStyles,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../../theme';
import {selectionChanged, selectSelection} from '../../../models';
import {selectUnits} from '../../../preferences';
import {describeChange} from '../../compare/changeText';
import {CHANGE_KINDS} from '../../compare/comparison';

const ROW_HEIGHT = TOUCH_TARGET_SIZE;
// Half a row shows that the list scrolls.
const MAX_ROW_COUNTS = {short: 1.5, tall: 2.5};
const MIN_TALL_WINDOW_HEIGHT = 640;

/** The changed parts. A tap frames one, and a second tap deselects it. */
export function ChangeList({
  comparison: {changes, previousModelId, nextModelId},
}) {
  const styles = useStyles();
  const isTall = useWindowDimensions().height >= MIN_TALL_WINDOW_HEIGHT;
  const rowCount = Math.min(
    changes.length,
    MAX_ROW_COUNTS[isTall ? 'tall' : 'short'],
  );
  return (
    <View
      role="group"
      aria-label="Changed parts"
      style={[styles.list, {height: rowCount * ROW_HEIGHT}]}>
      <List
        data={changes}
        keyExtractor={change => change.partId}
        renderItem={({item}) => (
          <ChangeRow
            change={item}
            modelId={item.kind === 'removed' ? previousModelId : nextModelId}
          />
        )}
      />
    </View>
  );
}

function ChangeRow({change, modelId}) {
  const {kind, name, partId} = change;
  const styles = useStyles();
  const dispatch = useDispatch();
  const selection = useSelector(selectSelection);
  const isSelected =
    selection?.modelId === modelId && selection.partId === partId;
  const {title, icon, color} = CHANGE_KINDS[kind];
  const description = describeChange(change, {
    units: useSelector(selectUnits),
    isOnline: useIsOnline(),
  });
  return (
    <Touchable
      aria-label={[`${title}: ${name}`, description].filter(Boolean).join(', ')}
      aria-selected={isSelected}
      onPress={() =>
        dispatch(
          selectionChanged(
            isSelected ? null : {modelId, partId, isFramed: true},
          ),
        )
      }
      style={[styles.row, isSelected && styles.selectedRow]}>
      <Icon name={icon} size={22} color={color} />
      <View style={styles.text}>
        <AppText
          variant="bodyStrong"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}>
          {name}
        </AppText>
        <AppText variant="label" color={color} maxFontSizeMultiplier={1.2}>
          {title}
        </AppText>
      </View>
      <AppText
        variant="secondary"
        numberOfLines={2}
        maxFontSizeMultiplier={1.2}
        style={styles.description}>
        {description}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  list: {marginHorizontal: spacing.sm},
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: ROW_HEIGHT,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.field,
  },
  selectedRow: {backgroundColor: colors.primaryTint},
  text: {flex: 1},
  description: {
    maxWidth: '50%',
    textAlign: 'right',
    fontWeight: '500',
    fontVariant: ['tabular-nums'],
  },
}));
