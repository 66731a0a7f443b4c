import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {
  AppText,
  Icon,
  List,
  Touchable,
  useIsShortLayout,
} from '../../../../components';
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
import {RowViewport} from './RowViewport';

const ROW_HEIGHT = TOUCH_TARGET_SIZE;

/** The changed parts. A tap frames one, and a second tap deselects it. */
export function ChangeList({
  comparison: {changes, previousModelId, nextModelId},
}) {
  const styles = useStyles();
  const maxRowCount = useIsShortLayout() ? 1 : 3;
  return (
    <RowViewport
      role="group"
      aria-label="Changed parts"
      rowCount={changes.length}
      rowHeight={ROW_HEIGHT}
      reservedRowCount={Math.min(changes.length, maxRowCount)}
      renderList={scrollProps => (
        <List
          {...scrollProps}
          contentContainerStyle={styles.list}
          data={changes}
          keyExtractor={change => change.partId}
          renderItem={({item}) => (
            <ChangeRow
              change={item}
              modelId={item.kind === 'removed' ? previousModelId : nextModelId}
            />
          )}
        />
      )}
    />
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
  list: {paddingHorizontal: spacing.sm},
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
