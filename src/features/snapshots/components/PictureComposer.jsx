import {useEffect, useEffectEvent, useRef} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {G, Image, Rect, Svg, Text} from 'react-native-svg';

import {StudioGradient} from '../../../components';
import {useServices} from '../../../services';
import {darkColors} from '../../../theme';
import {wrapText} from '../caption';
import {useLayerDecoding} from '../hooks/useLayerDecoding';
import {consumeAsBase64, createDataUri} from '../snapshotFiles';

const LONG_SIDE_PIXELS = 1440;
// Lengths are viewport points.
const CAPTION_STYLE = {fontSize: 12, lineHeight: 17, padding: 11};

/**
 * @typedef {object} Picture
 * @property {{width, height}} sizePixels Without the caption.
 * @property {string} base64 A JPEG.
 * @property {string} captionedBase64 That JPEG with the caption beneath it.
 */

async function encodePicture(svg, {sizePixels, fullSizePixels}, services) {
  // react-native-svg encodes only PNG, which takes megabytes for a photo.
  const pngUri = createDataUri(
    await new Promise(resolve => svg.toDataURL(resolve)),
  );
  const encodeRows = async cropHeight =>
    consumeAsBase64(
      await services.images.saveJpeg(pngUri, {...fullSizePixels, cropHeight}),
      services,
    );
  return {
    sizePixels,
    base64: await encodeRows(sizePixels.height),
    captionedBase64: await encodeRows(fullSizePixels.height),
  };
}

/**
 * Draws SnapshotLayers and `children`, SVG elements in viewport points, into one
 * Picture. Once the layers are decoded, `onReady` receives a function that resolves
 * to it. It fills its parent with the background colour, which covers the drawing,
 * because Android exports only an Svg that it has drawn.
 */
export function PictureComposer({layers, captionLines, onReady, children}) {
  const {viewport, crop, imageUris} = layers;
  const {fontSize, lineHeight, padding} = CAPTION_STYLE;
  const services = useServices();
  const svgRef = useRef(null);
  const {isDecoding, markLayerDecoded} = useLayerDecoding(imageUris.length);
  const rows = captionLines.flatMap(line =>
    wrapText(line, (crop.width - 2 * padding) / fontSize),
  );
  const captionHeight = rows.length * lineHeight + 2 * padding;
  const longSide = Math.max(crop.width, crop.height);
  // Rounding down leaves no row of the caption in the crop.
  const getSizePixels = height => ({
    width: Math.floor((crop.width / longSide) * LONG_SIDE_PIXELS),
    height: Math.floor((height / longSide) * LONG_SIDE_PIXELS),
  });
  const sizePixels = getSizePixels(crop.height);
  const fullSizePixels = getSizePixels(crop.height + captionHeight);

  const handleDecoded = useEffectEvent(() =>
    onReady(() =>
      encodePicture(svgRef.current, {sizePixels, fullSizePixels}, services),
    ),
  );
  useEffect(() => {
    if (!isDecoding) {
      handleDecoded();
    }
  }, [isDecoding]);

  return (
    <View aria-hidden style={styles.container}>
      <Svg
        ref={svgRef}
        width={fullSizePixels.width / PixelRatio.get()}
        height={fullSizePixels.height / PixelRatio.get()}
        viewBox={`0 0 ${crop.width} ${crop.height + captionHeight}`}
        preserveAspectRatio="none"
        style={styles.svg}>
        <StudioGradient />
        <G transform={`translate(${-crop.left} ${-crop.top})`}>
          {imageUris.map((uri, index) => (
            <Image
              key={index}
              href={uri}
              {...viewport}
              preserveAspectRatio="none"
              onLoad={() => markLayerDecoded(index)}
            />
          ))}
          {children}
        </G>
        <G transform={`translate(0 ${crop.height})`}>
          <Rect
            width={crop.width}
            height={captionHeight}
            fill={darkColors.card}
          />
          {rows.map((row, index) => (
            <Text
              key={index}
              x={padding}
              y={padding + index * lineHeight + fontSize}
              fontFamily="sans-serif"
              fontSize={fontSize}
              fill={darkColors.label}>
              {row}
            </Text>
          ))}
        </G>
      </Svg>
      <View style={[styles.container, styles.cover]} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: {position: 'absolute', inset: 0, overflow: 'hidden'},
  svg: {flexShrink: 0},
  cover: {backgroundColor: darkColors.background},
});
