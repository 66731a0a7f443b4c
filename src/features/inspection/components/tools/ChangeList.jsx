import {View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';
import {AppText, Icon, List, Touchable} from '../../../../components';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {selectionChanged, selectSelection} from '../../../models';
import {CHANGE_KINDS} from '../../comparison';

const COLUMN_COUNT = 2;
const ROW_HEIGHT = 46;
// Half a row shows that the list scrolls.
const MAX_VISIBLE_ROW_COUNT = 2.5;

/** The changed parts. A tap frames one, and a second tap lets go of it. */
export function ChangeList({
  comparison: {changes, previousModelId, nextModelId},
}) {
  const styles = useStyles();
  const rowCount = Math.min(
    Math.ceil(changes.length / COLUMN_COUNT),
    MAX_VISIBLE_ROW_COUNT,
  );
  return (
    <View
      role="group"
      aria-label="Changed parts"
      style={[styles.list, {height: rowCount * ROW_HEIGHT}]}>
      <List
        data={changes}
        numColumns={COLUMN_COUNT}
        keyExtractor={change => change.partId}
        renderItem={({item}) => (
          <ChangeRow
            {...item}
            modelId={item.kind === 'removed' ? previousModelId : nextModelId}
          />
        )}
      />
    </View>
  );
}

function ChangeRow({kind, name, modelId, partId}) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const selection = useSelector(selectSelection);
  const isSelected =
    selection?.modelId === modelId && selection.partId === partId;
  const {title, icon, color} = CHANGE_KINDS[kind];
  return (
    <Touchable
      aria-label={`${title}: ${name}`}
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
}));
