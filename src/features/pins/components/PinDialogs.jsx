import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {Button, Dialog} from '../../../components';
import {spacing} from '../../../theme';
import {useFileUri} from '../../../queries';
import {selectAnchoredDocuments, selectSpaceAnchor} from '../pinSelectors';
import {PinPhoto} from './PinPhoto';

const PROBLEMS_BY_RATING = {
  plain: 'This surface is too plain for the camera to recognise.',
  repetitive: 'This pattern repeats, so the camera may pick the wrong spot.',
};
const REMEDY =
  'Put a book or a printed picture next to the model, leave it there, and pin again.';

function SpacePinPhoto() {
  const uri = useFileUri(useSelector(selectSpaceAnchor)?.photoPath);
  return <PinPhoto uri={uri} size={132} style={styles.photo} />;
}

export function ExistingPinDialog({onReplace, onUnpin, onClose}) {
  const names = useSelector(selectAnchoredDocuments).map(
    elementRef => elementRef.documentName,
  );
  const subject = `${names.join(' and ')} ${names.length > 1 ? 'are' : 'is'}`;
  return (
    <Dialog
      title="Replace this pin?"
      message={`${subject} pinned to the spot in this photo. A new pin uses the surface that is in view now.`}
      onClose={onClose}>
      <SpacePinPhoto />
      <Button title="Replace pin" onPress={onReplace} />
      <Button title="Unpin" variant="destructive" onPress={onUnpin} />
      <Button title="Cancel" variant="secondary" onPress={onClose} />
    </Dialog>
  );
}

export function LowDetailDialog({detailRating, onClose}) {
  return (
    <Dialog
      title="Pinned, but hard to find"
      message={`${PROBLEMS_BY_RATING[detailRating]} ${REMEDY}`}
      onClose={onClose}>
      <SpacePinPhoto />
      <Button title="Got it" onPress={onClose} />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  photo: {alignSelf: 'center', marginBottom: spacing.md},
});
