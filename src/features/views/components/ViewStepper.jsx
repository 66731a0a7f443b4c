import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  FloatingPanel,
  IconButton,
  Touchable,
} from '../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {selectOpenViews} from '../viewSelectors';

const TEXT_PROPS = {numberOfLines: 2, maxFontSizeMultiplier: 1.3};

/**
 * Steps through the views, from the shown one of `navigation`, a result of
 * useViewNavigation. It keeps `viewMode`, so a sequence can be followed in the room.
 */
export function ViewStepper({navigation, viewMode, onOpenList}) {
  const {shownView, showView, closeView} = navigation;
  const {name, fitResult} = shownView;
  const views = useSelector(selectOpenViews);
  const index = views.indexOf(shownView);
  const stepText = `Step ${index + 1} of ${views.length}`;
  const getStepProps = view => ({
    disabled: !view,
    onPress: () => showView({...view, viewMode}),
  });

  return (
    <FloatingPanel role="group" aria-label="Shown view" style={styles.panel}>
      <IconButton
        icon="close"
        label="Close view"
        color="secondaryLabel"
        onPress={closeView}
      />
      <Touchable
        aria-label={`${name}, ${stepText}`}
        accessibilityHint="Opens the list of views"
        onPress={onOpenList}
        style={styles.summary}>
        <AppText {...TEXT_PROPS} variant="bodyStrong">
          {name}
        </AppText>
        <AppText {...TEXT_PROPS} variant="label" color="secondaryLabel">
          {stepText}
        </AppText>
        {fitResult && (
          <AppText {...TEXT_PROPS} variant="label" color={fitResult.color}>
            {`When saved: ${fitResult.title}`}
          </AppText>
        )}
      </Touchable>
      <IconButton
        icon="chevron-left"
        label="Previous view"
        {...getStepProps(views[index - 1])}
      />
      <IconButton
        icon="chevron-right"
        label="Next view"
        {...getStepProps(views[index + 1])}
      />
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.xs,
  },
  summary: {flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE},
});
