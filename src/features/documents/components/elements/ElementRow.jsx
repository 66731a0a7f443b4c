import {StyleSheet, View} from 'react-native';

import {
  AppText,
  Button,
  Icon,
  Touchable,
  useIsNarrowLayout,
} from '../../../../components';
import {spacing} from '../../../../theme';
import {Thumbnail} from '../../thumbnails/Thumbnail';
import {getElementSubject} from '../../thumbnails/thumbnailSubjects';

const KIND_NAMES = {assembly: 'Assembly', partStudio: 'Part Studio'};

/** `availability` is downloaded, online or unavailable (offline, no download). */
export function ElementRow({
  elementRef,
  availability,
  isFeatured,
  onOpen,
  onAdd,
}) {
  const isNarrow = useIsNarrowLayout();
  const {elementId, kind, name} = elementRef;
  const subject = getElementSubject(elementRef);
  const isUnavailable = availability === 'unavailable';
  const isDownloaded = availability === 'downloaded';

  return (
    <>
      {isFeatured && (
        <Touchable
          aria-hidden
          accessible={false}
          focusable={false}
          onPress={() => onOpen(elementRef)}
          style={isUnavailable && styles.dimmed}>
          <Thumbnail subject={subject} aspectRatio={1.86} />
        </Touchable>
      )}
      <View style={styles.row}>
        <Touchable
          aria-label={`Open ${name}`}
          accessibilityHint={`${KIND_NAMES[kind]}${isDownloaded ? ', downloaded' : ''}`}
          onPress={() => onOpen(elementRef)}
          style={styles.openButton}>
          {!isFeatured && (
            <View style={isUnavailable && styles.dimmed}>
              <Thumbnail subject={subject} gradientId={elementId} />
            </View>
          )}
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {name}
            </AppText>
            <View style={styles.note}>
              <AppText
                variant="secondary"
                color="secondaryLabel"
                numberOfLines={1}
                style={styles.kind}>
                {KIND_NAMES[kind]}
              </AppText>
              {isDownloaded && (
                <Icon name="arrow-down-circle" size={14} color="positive" />
              )}
            </View>
          </View>
        </Touchable>
        {isUnavailable ? (
          <View style={[styles.note, styles.unavailableNote]}>
            <Icon name="cloud-off-outline" size={16} color="secondaryLabel" />
            <AppText
              variant="secondary"
              color="secondaryLabel"
              style={styles.kind}>
              Not downloaded
            </AppText>
          </View>
        ) : (
          <Button
            title={isNarrow ? 'Add' : 'Add to space'}
            aria-label={`Add ${name} to space`}
            variant="tinted"
            icon="plus"
            isCompact
            onPress={() => onAdd(elementRef)}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  dimmed: {opacity: 0.45},
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.md},
  openButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    padding: spacing.md,
    paddingRight: spacing.sm,
  },
  text: {flex: 1},
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  kind: {flexShrink: 1},
  unavailableNote: {maxWidth: '42%'},
});
