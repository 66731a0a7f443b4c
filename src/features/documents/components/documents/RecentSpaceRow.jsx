import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {
  AppText,
  Icon,
  IconButton,
  Touchable,
  useIsNarrowLayout,
} from '../../../../components';
import {getErrorMessage} from '../../../../errors';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {getSpaceTitle, selectUploadErrorCodes} from '../../../models';
import {selectPinnedDocumentIds} from '../../../pins';
import {formatCount} from '../../../preferences';
import {selectViewCount} from '../../../views';
import {formatRelativeTime} from '../../formatRelativeTime';
import {ModelThumbnail} from '../../thumbnails/Thumbnail';
import {listDocumentNames} from './spaceLabels';

const THUMBNAIL_WIDTH = 56;
const STACK_WIDTH = 88;
const NARROW_STACK_WIDTH = 70;

function getUploadProblem(code) {
  return code === 'space/too-large'
    ? getErrorMessage({code})
    : 'Not synced yet. Dryfit keeps trying.';
}

export function RecentSpaceRow({space, nowMs, onOpen, onOpenMenu}) {
  const styles = useStyles();
  const pinnedDocumentIds = useSelector(selectPinnedDocumentIds);
  const errorCode = useSelector(selectUploadErrorCodes)[space.id];
  const title = getSpaceTitle(space);
  const documentNames = listDocumentNames(space.models).join(', ');
  const viewCount = useSelector(state => selectViewCount(state, space.id));
  // No-break spaces keep each of these on one line.
  const details = [
    viewCount > 0 && formatCount(viewCount, 'view'),
    formatRelativeTime(space.updatedAt, nowMs),
  ]
    .filter(Boolean)
    .map(text => text.replace(/ /g, '\u00A0'));
  const subtitle = [documentNames, ...details].join(' · ');
  const isPinned = space.models.some(({elementRef}) =>
    pinnedDocumentIds.includes(elementRef.documentId),
  );

  return (
    <View>
      <View style={styles.row}>
        <Touchable
          aria-label={`Resume ${title}`}
          accessibilityHint={subtitle}
          onPress={onOpen}
          style={styles.summary}>
          <ThumbnailStack models={space.models} />
          <View style={styles.text}>
            <AppText variant="bodyStrong" numberOfLines={2}>
              {title}
            </AppText>
            <AppText
              variant="secondary"
              color="secondaryLabel"
              numberOfLines={3}>
              {subtitle}
            </AppText>
          </View>
        </Touchable>
        {isPinned && (
          <View accessible role="img" aria-label="Opens at a pin">
            <Icon name="pin" size={18} color="link" />
          </View>
        )}
        <IconButton
          icon="dots-horizontal"
          label={`Options for ${title}`}
          color="secondaryLabel"
          onPress={onOpenMenu}
        />
      </View>
      {errorCode && (
        <View style={styles.problem}>
          <Icon name="cloud-off-outline" size={18} color="warning" />
          <AppText variant="secondary" color="warning" style={styles.text}>
            {getUploadProblem(errorCode)}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** Thumbnails overlap as far as needed to leave room for the title. */
function ThumbnailStack({models}) {
  const styles = useStyles();
  const stackWidth = useIsNarrowLayout() ? NARROW_STACK_WIDTH : STACK_WIDTH;
  const stepWidth = (stackWidth - THUMBNAIL_WIDTH) / (models.length - 1);
  return (
    <View style={styles.stack}>
      {models.map(({id, elementRef}, index) => (
        <ModelThumbnail
          key={id}
          elementRef={elementRef}
          style={[
            styles.thumbnail,
            index > 0 && {marginLeft: stepWidth - THUMBNAIL_WIDTH},
          ]}
        />
      ))}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingLeft: 14,
    paddingRight: spacing.xs,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  problem: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: 14,
    paddingBottom: spacing.md,
  },
  stack: {flexDirection: 'row', margin: -2},
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 52,
    borderWidth: 2,
    borderRadius: radii.field,
    borderColor: colors.card,
  },
}));
