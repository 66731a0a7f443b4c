import {View} from 'react-native';
import {AppText, Icon, IconButton, Touchable} from '../../../components';
import {createThemedStyles, spacing} from '../../../theme';
import {MatchedText} from './MatchedText';

const INDENT_WIDTH = 18;
// Deeper rows stop indenting, so that a 320 pt screen keeps room for the name.
const MAX_INDENT_DEPTH = 4;
const EXPANDER_WIDTH = 36;

export function StructureRow({
  node,
  label,
  partNumber,
  terms,
  isExpanded,
  isSelected,
  isHidden,
  note,
  canChangeVisibility,
  canIsolate,
  onSelect,
  onToggleExpansion,
  onToggleVisibility,
  onIsolate,
}) {
  const styles = useStyles();
  const isAssembly = node.kind === 'assembly';
  const paddingLeft =
    spacing.lg + Math.min(node.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

  return (
    <View style={[styles.row, isSelected && styles.selectedRow, {paddingLeft}]}>
      {isAssembly && (
        <IconButton
          icon={isExpanded ? 'chevron-down' : 'chevron-right'}
          label={`${isExpanded ? 'Collapse' : 'Expand'} ${label}`}
          aria-expanded={isExpanded}
          onPress={onToggleExpansion}
          style={styles.expander}
        />
      )}
      <Touchable
        aria-label={`Select ${label}`}
        aria-selected={isSelected}
        onPress={onSelect}
        style={[styles.nameArea, !isAssembly && styles.partNameArea]}>
        <Icon
          name={isAssembly ? 'package-variant-closed' : 'cube-outline'}
          size={18}
          color="secondaryLabel"
        />
        <View style={styles.name}>
          <MatchedText
            text={label}
            terms={terms}
            color={isHidden ? 'secondaryLabel' : 'label'}
            numberOfLines={4}
          />
          {partNumber && (
            <MatchedText
              text={partNumber}
              terms={terms}
              variant="label"
              color="secondaryLabel"
            />
          )}
          {note && (
            <AppText variant="label" color={note.color}>
              {note.text}
            </AppText>
          )}
        </View>
      </Touchable>
      {canIsolate && (
        <IconButton
          icon="select-search"
          label={`Isolate ${label}`}
          color="link"
          onPress={onIsolate}
        />
      )}
      <IconButton
        icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
        label={`${isHidden ? 'Show' : 'Hide'} ${label}`}
        color="secondaryLabel"
        disabled={!canChangeVisibility}
        onPress={onToggleVisibility}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: spacing.sm,
  },
  selectedRow: {backgroundColor: colors.primaryTint},
  expander: {marginHorizontal: -spacing.xs},
  nameArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    alignSelf: 'stretch',
  },
  partNameArea: {paddingLeft: EXPANDER_WIDTH},
  name: {flex: 1},
}));
