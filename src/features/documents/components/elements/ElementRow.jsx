import {View} from 'react-native';

import {
  AppText,
  Button,
  Icon,
  Touchable,
  useIsNarrowLayout,
} from '../../../../components';
import {
  createThemedStyles,
  radii,
  spacing,
  TOUCH_TARGET_SIZE,
} from '../../../../theme';
import {Thumbnail} from '../../thumbnails/Thumbnail';
import {getElementSubject} from '../../thumbnails/thumbnailSubjects';

const KIND_NAMES = {assembly: 'Assembly', partStudio: 'Part Studio'};
const HINT_SUFFIXES = {
  downloaded: ', downloaded',
  partial: ', partly downloaded',
};

/** `availability` is downloaded, partial, online or unavailable (offline, no download). */
export function ElementRow({
  elementRef,
  availability,
  isFeatured,
  canOpenAlone,
  onOpen,
  onAdd,
}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const {elementId, kind, name} = elementRef;
  const subject = getElementSubject(elementRef);
  const isUnavailable = availability === 'unavailable';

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
          accessibilityHint={`${KIND_NAMES[kind]}${HINT_SUFFIXES[availability] ?? ''}`}
          onPress={() => onOpen(elementRef)}
          style={styles.openButton}>
          {!isFeatured && (
            <View style={isUnavailable && styles.dimmed}>
              <Thumbnail
                subject={subject}
                gradientId={elementId}
                style={isNarrow && styles.narrowThumbnail}
              />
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
              {availability === 'partial' && (
                <Icon name="progress-download" size={14} color="warning" />
              )}
              {availability === 'downloaded' && (
                <Icon name="arrow-down-circle" size={14} color="positive" />
              )}
            </View>
          </View>
          {canOpenAlone && !isUnavailable && (
            <View style={[styles.openPill, isFeatured && styles.featuredPill]}>
              <AppText
                variant="bodyStrong"
                color={isFeatured ? 'onPrimary' : 'link'}
                maxFontSizeMultiplier={1.3}
                style={styles.openTitle}>
                Open
              </AppText>
            </View>
          )}
        </Touchable>
        {isUnavailable ? (
          <View style={[styles.note, styles.trailing, styles.unavailableNote]}>
            <Icon name="cloud-off-outline" size={16} color="secondaryLabel" />
            <AppText
              variant="secondary"
              color="secondaryLabel"
              style={styles.kind}>
              Not downloaded
            </AppText>
          </View>
        ) : (
          <AddButton
            name={name}
            isMainAction={!canOpenAlone}
            onPress={() => onAdd(elementRef)}
          />
        )}
      </View>
    </>
  );
}

function AddButton({name, isMainAction, onPress}) {
  const styles = useStyles();
  const isNarrow = useIsNarrowLayout();
  const label = `Add ${name} to space`;
  return isMainAction ? (
    <Button
      title={isNarrow ? 'Add' : 'Add to space'}
      aria-label={label}
      variant="tinted"
      icon="plus"
      isCompact
      onPress={onPress}
      style={styles.trailing}
    />
  ) : (
    <Touchable aria-label={label} onPress={onPress} style={styles.addButton}>
      <Icon name="plus" size={20} color="secondaryLabel" />
      <AppText
        variant="label"
        color="secondaryLabel"
        maxFontSizeMultiplier={1.3}>
        Add
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  dimmed: {opacity: 0.45},
  row: {flexDirection: 'row', alignItems: 'center'},
  openButton: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 68,
    padding: spacing.md,
    paddingRight: 0,
  },
  narrowThumbnail: {width: 44, height: 44},
  openPill: {
    paddingHorizontal: 14,
    paddingVertical: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.primaryTint,
  },
  featuredPill: {
    paddingHorizontal: spacing.xl,
    backgroundColor: colors.primary,
  },
  openTitle: {fontSize: 14},
  addButton: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET_SIZE + spacing.xs,
    minHeight: TOUCH_TARGET_SIZE,
  },
  trailing: {marginLeft: spacing.sm, marginRight: spacing.md},
  text: {flex: 1},
  note: {flexDirection: 'row', alignItems: 'center', gap: spacing.xs},
  kind: {flexShrink: 1},
  unavailableNote: {maxWidth: '42%'},
}));
