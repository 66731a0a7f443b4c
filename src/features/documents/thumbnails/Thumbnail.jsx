import {Image} from 'expo-image';
import {LinearGradient} from 'expo-linear-gradient';
import {StyleSheet} from 'react-native';

import {Icon} from '../../../components';
import {useThumbnailUri} from '../../../queries';
import {getThumbnailGradient} from '../../../theme';
import {getSavedElementSubject} from './thumbnailSubjects';

const GRADIENT_START = {x: 0, y: 0};
const GRADIENT_END = {x: 1, y: 1};

/** A CAD image on a gradient. With `aspectRatio` it fills its parent's width. */
export function Thumbnail({
  subject,
  gradientId = subject.documentId,
  aspectRatio,
  style,
}) {
  const uri = useThumbnailUri(subject);
  return (
    <LinearGradient
      colors={getThumbnailGradient(gradientId)}
      start={GRADIENT_START}
      end={GRADIENT_END}
      style={[
        styles.frame,
        aspectRatio ? {aspectRatio} : styles.rowSize,
        style,
      ]}>
      {uri === null && (
        <Icon
          name="cube-outline"
          size={aspectRatio ? 48 : 24}
          color="rgba(255,255,255,0.6)"
        />
      )}
      {Boolean(uri) && (
        <Image
          source={{uri}}
          alt=""
          recyclingKey={uri}
          // A disk copy would outlive unlinking and account deletion.
          cachePolicy="memory"
          contentFit={aspectRatio ? 'contain' : 'cover'}
          transition={150}
          style={styles.image}
        />
      )}
    </LinearGradient>
  );
}

/** The thumbnail of a saved or downloaded model. */
export function ModelThumbnail({elementRef, ...props}) {
  return <Thumbnail subject={getSavedElementSubject(elementRef)} {...props} />;
}

const styles = StyleSheet.create({
  frame: {alignItems: 'center', justifyContent: 'center', overflow: 'hidden'},
  rowSize: {width: 60, height: 52, borderRadius: 10},
  image: {width: '100%', height: '88%'},
});
