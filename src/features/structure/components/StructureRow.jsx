import {Text, View} from 'react-native';
import {AppText, Icon, IconButton, Touchable} from '../../../components';
import {splitByMatches} from '../../../search';
import {createThemedStyles, radii, spacing} from '../../../theme';

const INDENT_WIDTH = 18;
// Deeper rows stop indenting, so that a 320 pt screen keeps room for the name.
const MAX_INDENT_DEPTH = 4;
const EXPANDER_WIDTH = 36;

export function StructureRow({
  node,
  label,
  terms,
  isExpanded,
  isSelected,
  isHidden,
  note,
  canChangeVisibility,
  onSelect,
  onToggleExpansion,
  onToggleVisibility,
  onIsolate,
}) {
  const styles = useStyles();
  const isAssembly = node.kind === 'assembly';
  const paddingLeft = Math.min(node.depth, MAX_INDENT_DEPTH) * INDENT_WIDTH;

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
          <AppText
            color={isHidden ? 'secondaryLabel' : 'label'}
            numberOfLines={2}>
            {splitByMatches(label, terms).map(({text, isMatch}, index) => (
              <Text key={index} style={isMatch && styles.match}>
                {text}
              </Text>
            ))}
          </AppText>
          {note && (
            <AppText variant="label" color={note.color}>
              {note.text}
            </AppText>
          )}
        </View>
      </Touchable>
      {isSelected && canChangeVisibility && (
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
    marginHorizontal: spacing.lg,
    borderRadius: radii.field,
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
  match: {color: colors.link, fontWeight: '700'},
}));
