import {useMutation} from '@tanstack/react-query';
import {useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {G, Image, Line, Rect, Svg, Text} from 'react-native-svg';
import {
  AppText,
  Banner,
  Button,
  FloatingPanel,
  ModalLayer,
  StudioGradient,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {darkColors, spacing} from '../../../theme';
import {shareSnapshot} from '../captureSnapshot';
import {useLayerDecoding} from '../hooks/useLayerDecoding';
import {getLeaderEnd} from '../labels/layoutLabels';
import {LABEL_STYLE} from '../labels/layoutSceneLabels';

// The system's bold digits are wider than those of the labels on screen.
const LABEL_FONT_SIZE = 0.85 * LABEL_STYLE.fontSize;

/** Shows the layers of captureSnapshot as one picture, and shares that picture. */
export function SnapshotPreview({
  snapshot: {width, height, imageUris, labels},
  onClose,
}) {
  const services = useServices();
  const insets = useSafeAreaInsets();
  const svgRef = useRef(null);
  const {isDecoding, markLayerDecoded} = useLayerDecoding(imageUris.length);
  const share = useMutation({
    mutationFn: () => shareSnapshot(svgRef.current, services),
    networkMode: 'always',
  });

  return (
    <ModalLayer
      label="Snapshot preview"
      supportedOrientations={[width > height ? 'landscape' : 'portrait']}
      onClose={onClose}>
      <View style={styles.picture}>
        <Svg ref={svgRef} width={width} height={height} style={styles.svg}>
          <StudioGradient />
          {imageUris.map((uri, index) => (
            <Image
              key={index}
              href={uri}
              width={width}
              height={height}
              preserveAspectRatio="none"
              onLoad={() => markLayerDecoded(index)}
            />
          ))}
          {labels.map(label => (
            <SnapshotLeader key={label.key} label={label} />
          ))}
          {labels.map(label => (
            <SnapshotLabel key={label.key} label={label} />
          ))}
        </Svg>
      </View>
      <View style={[styles.footer, {bottom: insets.bottom + spacing.md}]}>
        <FloatingPanel style={styles.panel}>
          <View>
            <AppText role="heading" variant="heading">
              Snapshot
            </AppText>
            <AppText variant="secondary" color="secondaryLabel">
              The picture stays on this phone until you share it.
            </AppText>
          </View>
          {share.isError && (
            <Banner tone="error" message={getErrorMessage(share.error)} />
          )}
          <View style={styles.buttons}>
            <Button
              title="Done"
              variant="secondary"
              onPress={onClose}
              style={styles.button}
            />
            <Button
              title="Share"
              icon="share-variant-outline"
              isLoading={isDecoding || share.isPending}
              onPress={() => share.mutate()}
              style={styles.button}
            />
          </View>
        </FloatingPanel>
      </View>
    </ModalLayer>
  );
}

function SnapshotLeader({label}) {
  const end = getLeaderEnd(label);
  return (
    <Line
      x1={label.x}
      y1={label.y}
      x2={end.x}
      y2={end.y}
      stroke={LABEL_STYLE.inkColor}
    />
  );
}

function SnapshotLabel({label: {text, color, left, top, width, height}}) {
  return (
    <G transform={`translate(${left} ${top})`}>
      <Rect
        width={width}
        height={height}
        rx={LABEL_STYLE.radius}
        fill={color}
        stroke={LABEL_STYLE.inkColor}
      />
      <Text
        x={width / 2}
        y={height / 2 + LABEL_FONT_SIZE * 0.35}
        textAnchor="middle"
        fontFamily="sans-serif"
        fontSize={LABEL_FONT_SIZE}
        fontWeight="bold"
        fill={LABEL_STYLE.inkColor}>
        {text}
      </Text>
    </G>
  );
}

const styles = StyleSheet.create({
  picture: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: darkColors.background,
  },
  svg: {flexShrink: 0},
  footer: {
    position: 'absolute',
    left: spacing.md,
    right: spacing.md,
    alignItems: 'center',
  },
  panel: {
    gap: spacing.md,
    width: '100%',
    maxWidth: 480,
    padding: spacing.lg,
    paddingTop: spacing.md,
  },
  buttons: {flexDirection: 'row', gap: spacing.sm},
  button: {flex: 1},
});
