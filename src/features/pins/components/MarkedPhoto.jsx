import {View} from 'react-native';
import {AppText, Icon, StoredPicture} from '../../../components';
import {createThemedStyles, radii} from '../../../theme';

/** A ring around the point, which stays visible, and a badge toward the photo's middle. */
function SpotMarker({photoPoint: [u, v], number, size}) {
  const styles = useStyles();
  const circle = {width: size, height: size, left: -size / 2};
  return (
    <View style={[styles.spot, {left: `${u * 100}%`, top: `${v * 100}%`}]}>
      <View style={[styles.ring, circle, {top: -size / 2}]} />
      <View
        style={[styles.badge, circle, {top: size * (v > 0.3 ? -1.5 : 0.5)}]}>
        {number ? (
          <AppText
            variant="bodyStrong"
            color="onPrimary"
            allowFontScaling={false}
            style={{fontSize: size * 0.7, lineHeight: size}}>
            {number}
          </AppText>
        ) : (
          <Icon name="pin" size={size * 0.7} color="onPrimary" />
        )}
      </View>
    </View>
  );
}

/**
 * A whole photo, as large as fits `maxWidth` and `maxHeight`, with its `photoPoints`
 * marked. `uri` is null for a lost file.
 */
export function MarkedPhoto({
  uri,
  aspectRatio,
  photoPoints,
  maxWidth,
  maxHeight,
  markerSize,
}) {
  const styles = useStyles();
  const width = Math.min(maxWidth, maxHeight * aspectRatio);
  const hasCorners = photoPoints.length > 1;
  return (
    <StoredPicture
      accessible
      role="img"
      aria-label={`Photo of the pinned ${hasCorners ? 'corners' : 'spot'}`}
      uri={uri}
      style={[styles.frame, {width, height: width / aspectRatio}]}>
      {photoPoints.map((photoPoint, index) => (
        <SpotMarker
          key={index}
          photoPoint={photoPoint}
          number={hasCorners ? index + 1 : null}
          size={markerSize}
        />
      ))}
    </StoredPicture>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {borderRadius: radii.button},
  spot: {position: 'absolute', width: 1, height: 1},
  ring: {
    position: 'absolute',
    borderWidth: 2,
    borderRadius: radii.pill,
    borderColor: colors.thumb,
    // Keeps the ring visible on a white wall.
    outlineWidth: 1,
    outlineStyle: 'solid',
    outlineColor: colors.scrim,
  },
  badge: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
}));
