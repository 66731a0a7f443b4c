import {View} from 'react-native';
import Svg, {Path, Polygon} from 'react-native-svg';

import {AppText, Touchable} from '../../../../components';
import {createThemedStyles, radii, spacing, useTheme} from '../../../../theme';
import {PanelHeader} from './PanelHeader';
import {describeSide, SIDE_TITLES} from './positionText';

// A cube in oblique projection, in a 32 × 32 box.
const VISIBLE_EDGES = 'M3 11h18v18H3zM3 11l8-8h18v18l-8 8M21 11l8-8';
const HIDDEN_EDGES = 'M11 3v18h18M11 21l-8 8';
const FACE_POINTS = {
  '+z': '3,29 11,21 29,21 21,29',
  '-z': '3,11 11,3 29,3 21,11',
  '+y': '3,11 21,11 21,29 3,29',
  '-y': '11,3 29,3 29,21 11,21',
  '+x': '3,11 11,3 11,21 3,29',
  '-x': '21,11 29,3 29,21 21,29',
};

function SideButton({upAxis, isSelected, onPress}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const color = isSelected ? colors.onPrimary : colors.label;
  return (
    <Touchable
      role="radio"
      aria-label={SIDE_TITLES[upAxis]}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.side, isSelected && styles.selectedSide]}>
      <Svg width={32} height={32} fill="none" strokeLinejoin="round">
        <Polygon
          points={FACE_POINTS[upAxis]}
          fill={isSelected ? colors.thumb : colors.primary}
        />
        <Path d={HIDDEN_EDGES} stroke={color} strokeOpacity={0.35} />
        <Path d={VISIBLE_EDGES} stroke={color} strokeWidth={1.5} />
      </Svg>
      <AppText variant="bodyStrong" color={color}>
        {SIDE_TITLES[upAxis]}
      </AppText>
    </Touchable>
  );
}

/** Chooses which of the six sides touches the surface. */
export function TurnControls({space, modelPosition: {position, applyChanges}}) {
  const styles = useStyles();
  const {placement} = position;
  return (
    <>
      <PanelHeader
        title="Turn"
        detail={describeSide(placement)}
        onDone={space.layers.popPanel}
      />
      <View role="radiogroup" aria-label="Touching side" style={styles.sides}>
        {Object.keys(SIDE_TITLES).map(upAxis => (
          <SideButton
            key={upAxis}
            upAxis={upAxis}
            isSelected={upAxis === placement.upAxis}
            onPress={() => applyChanges(position.planUpAxis(upAxis))}
          />
        ))}
      </View>
    </>
  );
}

const useStyles = createThemedStyles(colors => ({
  sides: {flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm},
  side: {
    flexGrow: 1,
    flexBasis: '30%',
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    borderRadius: radii.button,
    backgroundColor: colors.fill,
  },
  selectedSide: {backgroundColor: colors.primary},
}));
