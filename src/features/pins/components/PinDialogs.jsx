import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Dialog} from '../../../components';
import {spacing} from '../../../theme';
import {selectAnchoredDocuments, selectSpaceAnchor} from '../pinSelectors';
import {HintPhoto} from './PinPhoto';

const PROBLEMS_BY_RATING = {
  plain: 'This surface is too plain for the camera to recognise.',
  repetitive: 'This pattern repeats, so the camera may pick the wrong spot.',
};
const REMEDY =
  'Put a book next to the model and pin again, or use two corners nearby, such as a desk’s.';

/** A Dialog with the hint photo beside its buttons, which are its `children`. */
function PhotoDialog({children, ...dialogProps}) {
  const {width, height} = useWindowDimensions();
  return (
    <Dialog {...dialogProps}>
      <View style={styles.row}>
        <HintPhoto
          maxWidth={Math.min(width / 4, 104)}
          maxHeight={Math.min(height * 0.45, 220)}
          markerSize={18}
        />
        <View style={styles.buttons}>{children}</View>
      </View>
    </Dialog>
  );
}

export function ExistingPinDialog({onReplace, onUseCorners, onUnpin, onClose}) {
  const names = useSelector(selectAnchoredDocuments).map(
    elementRef => elementRef.documentName,
  );
  const target = useSelector(selectSpaceAnchor)?.cornerPair
    ? 'corners'
    : 'spot';
  const subject = `${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'}`;
  return (
    <PhotoDialog
      title="Replace this pin?"
      message={`${subject} pinned to the ${target} in this photo. A new pin uses the surface that is in view now, or two corners that you mark.`}
      onClose={onClose}>
      <Button title="Replace pin" onPress={onReplace} />
      <Button title="Use corners" variant="secondary" onPress={onUseCorners} />
      <Button title="Unpin" variant="destructive" onPress={onUnpin} />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </PhotoDialog>
  );
}

export function LowDetailDialog({detailRating, onUseCorners, onClose}) {
  return (
    <PhotoDialog
      title="Pinned, but hard to find"
      message={`${PROBLEMS_BY_RATING[detailRating]} ${REMEDY}`}
      onClose={onClose}>
      <Button title="Use corners" onPress={onUseCorners} />
      <Button title="Keep this pin" variant="secondary" onPress={onClose} />
    </PhotoDialog>
  );
}

export function CornerOrderDialog({onKeep, onSwap, onClose}) {
  return (
    <PhotoDialog
      title="Which did you mark first?"
      message="The distance is right. The order decides which way the model faces."
      onClose={onClose}>
      <Button title="Corner 1" variant="tinted" onPress={onKeep} />
      <Button title="Corner 2" variant="tinted" onPress={onSwap} />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </PhotoDialog>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  buttons: {flex: 1, gap: spacing.sm},
});
