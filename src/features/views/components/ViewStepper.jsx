import {format} from 'date-fns';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  FloatingPanel,
  Icon,
  IconButton,
  Touchable,
} from '../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../theme';
import {selectOpenViews} from '../viewSelectors';

/** It has no verdict colour, because the model or the room can have changed since. */
function SavedFitResult({view: {createdAt, fitResult}}) {
  return (
    <View style={styles.savedResult}>
      <Icon name="history" size={16} color="secondaryLabel" />
      <AppText
        numberOfLines={2}
        variant="label"
        color="secondaryLabel"
        style={styles.savedText}>
        {`When saved on ${format(createdAt, 'd MMM')}: ${fitResult.title}`}
      </AppText>
    </View>
  );
}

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
      <View style={styles.row}>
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
          <AppText numberOfLines={2} variant="bodyStrong">
            {name}
          </AppText>
          <AppText numberOfLines={2} variant="label" color="secondaryLabel">
            {stepText}
          </AppText>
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
      </View>
      {fitResult && <SavedFitResult view={shownView} />}
    </FloatingPanel>
  );
}

const styles = StyleSheet.create({
  panel: {padding: spacing.xs},
  row: {flexDirection: 'row', alignItems: 'center'},
  summary: {flex: 1, justifyContent: 'center', minHeight: TOUCH_TARGET_SIZE},
  savedResult: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
  },
  savedText: {flex: 1},
});
