import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  FloatingPanel,
  Icon,
  IconButton,
  Touchable,
} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {getModelLabel, LiveBadge} from '../../../models';
import {selectUnits} from '../../../preferences';
import {getModelSummary} from '../../getModelSummary';

export function TopBar({model, onBack, onOpenModelList}) {
  const units = useSelector(selectUnits);
  const name = model ? getModelLabel(model.elementRef) : 'Empty space';
  const summary = model ? getModelSummary(model, units) : 'No models';

  return (
    <View style={styles.bar}>
      <IconButton
        icon="arrow-left"
        label="Back"
        variant="floating"
        onPress={onBack}
      />
      <Touchable
        aria-label={`Models: ${name}, ${summary}`}
        onPress={onOpenModelList}
        style={styles.modelButton}>
        <FloatingPanel style={styles.modelPanel}>
          <View style={styles.text}>
            <AppText
              variant="bodyStrong"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.name}>
              {name}
            </AppText>
            <AppText
              variant="label"
              color="secondaryLabel"
              numberOfLines={1}
              maxFontSizeMultiplier={1.3}
              style={styles.summary}>
              {summary}
            </AppText>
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
  modelPanel: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
    paddingRight: 10,
  },
  text: {flex: 1},
  name: {lineHeight: 19},
  summary: {fontWeight: '400'},
  badge: {marginLeft: 'auto'},
});
