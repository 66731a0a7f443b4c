import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  FloatingPanel,
  Icon,
  IconButton,
  Touchable,
} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE, typography} from '../../../../theme';
import {getModelLabel, LiveBadge} from '../../../models';
import {selectUnits} from '../../../preferences';
import {getModelSummary} from '../../getModelSummary';
import {useIsCompactHeight} from '../../hooks/useIsCompactHeight';
import {useDisplayedScale} from '../../hooks/usePreview';

// Both lines stay inside the bar's height.
const MAX_FONT_SCALE = 1.15;

/** A segment that does not fit wraps out of view, because a truncated size would mislead. */
function SummaryLine({summary}) {
  const {fontScale} = useWindowDimensions();
  const height =
    typography.label.lineHeight * Math.min(fontScale, MAX_FONT_SCALE);
  return (
    <View style={[styles.summary, {height}]}>
      {summary.map((segment, index) => (
        <AppText
          key={segment}
          variant="label"
          color="secondaryLabel"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          style={styles.segment}>
          {index > 0 ? ` · ${segment}` : segment}
        </AppText>
      ))}
    </View>
  );
}

export function TopBar({scene, model, onBack, onOpenModelList}) {
  const units = useSelector(selectUnits);
  const isCompact = useIsCompactHeight();
  const scale = useDisplayedScale(scene, model);
  const name = model ? getModelLabel(model.elementRef) : 'Empty space';
  const summary = model ? getModelSummary(model, units, scale) : ['No models'];

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="floating"
        onPress={onBack}
      />
      <Touchable
        aria-label={`Models: ${name}, ${summary.join(' · ')}`}
        onPress={onOpenModelList}
        style={[styles.modelButton, isCompact && styles.cornerButton]}>
        <FloatingPanel style={styles.modelPanel}>
          <View style={styles.text}>
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.name}>
              {name}
            </AppText>
            <SummaryLine summary={summary} />
          </View>
          <Icon name="chevron-down" size={20} />
        </FloatingPanel>
      </Touchable>
      <View style={styles.badge}>{model && <LiveBadge />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    pointerEvents: 'box-none',
  },
  modelButton: {flex: 1, maxWidth: 320},
  // In landscape the model reaches the top edge, so the name stays in the corner.
  cornerButton: {maxWidth: 208},
  modelPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  text: {flex: 1},
  name: {lineHeight: 19},
  summary: {flexDirection: 'row', flexWrap: 'wrap', overflow: 'hidden'},
  segment: {fontWeight: '400'},
  badge: {marginLeft: 'auto'},
});
