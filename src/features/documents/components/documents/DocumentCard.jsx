import {memo} from 'react';
import {StyleSheet, View} from 'react-native';

import {AppText, Card, Icon, Skeleton, Touchable} from '../../../../components';
import {lightColors, radii, spacing} from '../../../../theme';
import {formatRelativeTime} from '../../formatRelativeTime';
import {Thumbnail} from '../../thumbnails/Thumbnail';
import {getDocumentSubject} from '../../thumbnails/thumbnailSubjects';

// In a card of half a phone's width, larger text breaks inside a word.
const MAX_FONT_SCALE = 1.5;

export const CARD_MARGIN = 6;
const THUMBNAIL_ASPECT_RATIO = 1.42;

export const DocumentCard = memo(function DocumentCard({
  document,
  isPinned,
  nowMs,
  onOpen,
}) {
  const modifiedText = formatRelativeTime(document.modifiedAt, nowMs);
  return (
    <View style={styles.cell}>
      <Touchable
        aria-label={`Open ${document.name}`}
        accessibilityHint={`Modified: ${modifiedText}`}
        onPress={() => onOpen(document)}
        style={styles.fill}>
        <Card style={styles.fill}>
          <Thumbnail
            subject={getDocumentSubject(document)}
            aspectRatio={THUMBNAIL_ASPECT_RATIO}
          />
          <View style={styles.caption}>
            <AppText
              variant="bodyStrong"
              numberOfLines={2}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {document.name}
            </AppText>
            <AppText
              variant="secondary"
              color="secondaryLabel"
              numberOfLines={1}
              maxFontSizeMultiplier={MAX_FONT_SCALE}>
              {modifiedText}
            </AppText>
          </View>
        </Card>
      </Touchable>
      {isPinned && (
        <View
          accessible
          role="img"
          aria-label={`${document.name} is pinned`}
          style={styles.pin}>
          <Icon name="pin" size={18} color={lightColors.link} />
        </View>
      )}
    </View>
  );
});

export function DocumentGridSkeleton({columnCount, rowCount}) {
  return (
    <View accessible role="progressbar" aria-label="Loading documents">
      {Array.from({length: rowCount}, (_row, rowIndex) => (
        <View key={rowIndex} style={styles.skeletonRow}>
          {Array.from({length: columnCount}, (_column, columnIndex) => (
            <DocumentCardSkeleton key={columnIndex} />
          ))}
        </View>
      ))}
    </View>
  );
}

function DocumentCardSkeleton() {
  return (
    <View style={[styles.cell, styles.skeletonCell]}>
      <Card>
        <Skeleton style={styles.thumbnailBlock} />
        <View style={styles.caption}>
          <Skeleton style={styles.titleBar} />
          <Skeleton style={styles.subtitleBar} />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  cell: {
    flexGrow: 1,
    paddingHorizontal: CARD_MARGIN,
    paddingBottom: 2 * CARD_MARGIN,
  },
  fill: {flexGrow: 1},
  thumbnailBlock: {aspectRatio: THUMBNAIL_ASPECT_RATIO, borderRadius: 0},
  caption: {paddingHorizontal: spacing.md, paddingVertical: 10},
  pin: {
    position: 'absolute',
    top: spacing.sm,
    right: spacing.sm + CARD_MARGIN,
    alignItems: 'center',
    justifyContent: 'center',
    width: 28,
    height: 28,
    borderRadius: radii.pill,
    backgroundColor: lightColors.card,
    pointerEvents: 'none',
  },
  skeletonRow: {flexDirection: 'row'},
  skeletonCell: {flexBasis: 0},
  titleBar: {width: '70%', height: 14, marginVertical: 4},
  subtitleBar: {width: '45%', height: 11, marginVertical: 3},
});
