import {useState} from 'react';
import {useSelector} from 'react-redux';

import {Button, Card, SectionLabel} from '../../../../components';
import {selectRecentSpaces} from '../../../models';
import {RecentSpaceRow} from './RecentSpaceRow';
import {SpaceMenuDialog} from './SpaceMenuDialog';

const COLLAPSED_SPACE_COUNT = 2;

export function RecentSpaces({nowMs, onOpen}) {
  const spaces = useSelector(selectRecentSpaces);
  const [isExpanded, setIsExpanded] = useState(false);
  const [menuSpaceId, setMenuSpaceId] = useState(null);
  const menuSpace = spaces.find(space => space.id === menuSpaceId);
  // Another phone can delete the space while its menu is open.
  if (menuSpaceId && !menuSpace) {
    setMenuSpaceId(null);
  }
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
          <RecentSpaceRow
            key={space.id}
            space={space}
            nowMs={nowMs}
            onOpen={() => onOpen(space.id)}
            onOpenMenu={() => setMenuSpaceId(space.id)}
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
      {menuSpace && (
        <SpaceMenuDialog
          space={menuSpace}
          onClose={() => setMenuSpaceId(null)}
        />
      )}
    </>
  );
}
