import {clamp} from 'es-toolkit';
import {useState} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {useSelector} from 'react-redux';
import {Icon, IconButton, ModalLayer, Touchable} from '../../../components';
import {useFileUri} from '../../../queries';
import {darkColors, radii, spacing} from '../../../theme';
import {selectSpaceHint} from '../pinSelectors';
import {MarkedPhoto} from './MarkedPhoto';

// A taller thumbnail would push its panel over the reticle.
const THUMBNAIL_HEIGHT_RATIO = 0.22;
const MIN_THUMBNAIL_HEIGHT = 112;
const MAX_THUMBNAIL_HEIGHT = 200;
const MAX_THUMBNAIL_WIDTH = 112;

/** The hint photo of the open space's pin. Its props are MarkedPhoto's sizes. */
export function HintPhoto(sizeProps) {
  const hint = useSelector(selectSpaceHint);
  const uri = useFileUri(hint?.photoPath);
  return hint && <MarkedPhoto {...hint} {...sizeProps} uri={uri} />;
}

function FullScreenPhoto({onClose}) {
  const {width, height} = useWindowDimensions();
  const insets = useSafeAreaInsets();
  return (
    <ModalLayer label="Pin photo" onClose={onClose}>
      <View style={styles.backdrop}>
        <View style={[styles.safeArea, insets]}>
          <View>
            <HintPhoto
              maxWidth={width - insets.left - insets.right}
              maxHeight={height - insets.top - insets.bottom}
              markerSize={32}
            />
            <View style={styles.closeButton}>
              <IconButton
                icon="close"
                label="Close photo"
                variant="floating"
                onPress={onClose}
              />
            </View>
          </View>
        </View>
      </View>
    </ModalLayer>
  );
}

/** A thumbnail of the hint photo, which opens on the full screen. */
export function PinPhoto() {
  const {height} = useWindowDimensions();
  const [isEnlarged, setIsEnlarged] = useState(false);
  return (
    <>
      <Touchable aria-label="Enlarge photo" onPress={() => setIsEnlarged(true)}>
        <HintPhoto
          maxWidth={MAX_THUMBNAIL_WIDTH}
          maxHeight={clamp(
            height * THUMBNAIL_HEIGHT_RATIO,
            MIN_THUMBNAIL_HEIGHT,
            MAX_THUMBNAIL_HEIGHT,
          )}
          markerSize={16}
        />
        <View style={styles.enlargeBadge}>
          <Icon name="arrow-expand" size={12} color="label" />
        </View>
      </Touchable>
      {isEnlarged && <FullScreenPhoto onClose={() => setIsEnlarged(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  backdrop: {flex: 1, backgroundColor: darkColors.background},
  safeArea: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
  },
  closeButton: {position: 'absolute', top: spacing.md, right: spacing.md},
  enlargeBadge: {
    position: 'absolute',
    right: spacing.xs,
    bottom: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: darkColors.floatingPanel,
  },
});
