import {useState} from 'react';
import {View} from 'react-native';
import {useSelector} from 'react-redux';

import {Button, Card, ListRow, SectionLabel} from '../../../../components';
import {createThemedStyles, radii} from '../../../../theme';
import {getModelKey, getModelLabel, selectRecentSpaces} from '../../../models';
import {formatCount} from '../../../preferences';
import {formatRelativeTime} from '../../formatRelativeTime';
import {useIsNarrowLayout} from '../../hooks/useIsNarrowLayout';
import {ModelThumbnail} from '../../thumbnails/Thumbnail';

const COLLAPSED_SPACE_COUNT = 2;
const THUMBNAIL_WIDTH = 56;
const STACK_WIDTH = 104;
const NARROW_STACK_WIDTH = 74;

export function RecentSpaces({nowMs, onOpen}) {
  const spaces = useSelector(selectRecentSpaces);
  const [isExpanded, setIsExpanded] = useState(false);
  if (spaces.length === 0) {
    return null;
  }

  const hiddenCount = spaces.length - COLLAPSED_SPACE_COUNT;
  const visibleSpaces = isExpanded
    ? spaces
    : spaces.slice(0, COLLAPSED_SPACE_COUNT);
  return (
    <>
      <SectionLabel>Recent spaces</SectionLabel>
      <Card hasDividers>
        {visibleSpaces.map(space => (
          <SpaceRow
            key={space.id}
            space={space}
            nowMs={nowMs}
            onOpen={onOpen}
          />
        ))}
        {hiddenCount > 0 && (
          <Button
            title={isExpanded ? 'Show fewer' : `Show ${hiddenCount} more`}
            variant="plain"
            isCompact
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Card>
    </>
  );
}

function SpaceRow({space, nowMs, onOpen}) {
  const elementRefs = space.models.map(model => model.elementRef);
  const title = elementRefs.map(getModelLabel).join(' + ');
  const updatedText = formatRelativeTime(space.updatedAt, nowMs);
  return (
    <ListRow
      aria-label={`Resume ${title}`}
      title={title}
      subtitle={`${formatCount(elementRefs.length, 'model')} · ${updatedText}`}
      leading={<ThumbnailStack elementRefs={elementRefs} />}
      hasChevron
      onPress={() => onOpen(space.id)}
    />
  );
}

/** Thumbnails overlap as far as needed to leave room for the title. */
function ThumbnailStack({elementRefs}) {
  const styles = useStyles();
  const stackWidth = useIsNarrowLayout() ? NARROW_STACK_WIDTH : STACK_WIDTH;
  const stepWidth = (stackWidth - THUMBNAIL_WIDTH) / (elementRefs.length - 1);
  return (
    <View style={styles.stack}>
      {elementRefs.map((elementRef, index) => (
        <ModelThumbnail
          key={getModelKey(elementRef)}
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
  stack: {flexDirection: 'row', margin: -2},
  thumbnail: {
    width: THUMBNAIL_WIDTH,
    height: 52,
    borderWidth: 2,
    borderRadius: radii.field,
    borderColor: colors.card,
  },
}));
