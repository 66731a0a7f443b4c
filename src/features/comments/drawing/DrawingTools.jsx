import {StyleSheet, View} from 'react-native';

import {Card, PanelTab, Touchable} from '../../../components';
import {
  darkColors,
  inkColors,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../theme';

const TOOLS = [
  {tool: 'pen', title: 'Pen', icon: 'draw'},
  {tool: 'arrow', title: 'Arrow', icon: 'arrow-top-right'},
];

/** Chooses the `brush`, which is `{tool, color}`. */
export function DrawingTools({brush, canUndo, onBrushChange, onUndo}) {
  return (
    <Card hasDividers style={styles.panel}>
      <View role="radiogroup" aria-label="Colour" style={styles.colors}>
        {Object.entries(inkColors).map(([name, color]) => (
          <Touchable
            key={name}
            role="radio"
            aria-label={name}
            aria-checked={color === brush.color}
            onPress={() => onBrushChange({...brush, color})}
            style={styles.target}>
            <View
              style={[
                styles.ring,
                color === brush.color && styles.selectedRing,
              ]}>
              <View style={[styles.swatch, {backgroundColor: color}]} />
            </View>
          </Touchable>
        ))}
      </View>
      <View style={styles.tabs}>
        {TOOLS.map(({tool, title, icon}) => (
          <PanelTab
            key={tool}
            title={title}
            icon={icon}
            isSelected={tool === brush.tool}
            onPress={() => onBrushChange({...brush, tool})}
          />
        ))}
        <PanelTab
          title="Undo"
          icon="undo"
          disabled={!canUndo}
          onPress={onUndo}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  panel: {borderRadius: radii.panel},
  colors: {
    flexDirection: 'row',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  target: {
    alignItems: 'center',
    justifyContent: 'center',
    width: TOUCH_TARGET_SIZE + spacing.xs,
    height: TOUCH_TARGET_SIZE,
  },
  ring: {
    padding: 3,
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: 'transparent',
  },
  selectedRing: {borderColor: darkColors.label},
  swatch: {width: 28, height: 28, borderRadius: radii.pill},
  tabs: {flexDirection: 'row'},
});
