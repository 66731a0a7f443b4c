import {StyleSheet, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {AppText, Icon, Toggle, useIsNarrowLayout} from '../../../components';
import {
  commentMarkersToggled,
  selectShowsCommentMarkers,
} from '../../preferences';

/** Turns the comment markers of every model on and off. */
export function MarkerSwitch() {
  const dispatch = useDispatch();
  const isVisible = useSelector(selectShowsCommentMarkers);
  const isNarrow = useIsNarrowLayout();
  return (
    <View style={styles.row}>
      {isNarrow ? (
        <Icon name="map-marker-outline" size={18} color="secondaryLabel" />
      ) : (
        <AppText aria-hidden variant="secondary" color="secondaryLabel">
          Markers
        </AppText>
      )}
      <Toggle
        label="Show markers"
        value={isVisible}
        onValueChange={value => dispatch(commentMarkersToggled(value))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto'},
});
