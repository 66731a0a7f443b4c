import {useEffect, useRef, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useSelector} from 'react-redux';

import {
  Button,
  EmptyState,
  List,
  ScrollArea,
  Sheet,
  useIsNarrowLayout,
} from '../../../components';
import {spacing} from '../../../theme';
import {selectCanEditLayout} from '../../models';
import {useSnapshotCapture} from '../hooks/useSnapshotCapture';
import {selectOpenSpaceTitle, selectOpenViews} from '../viewSelectors';
import {ReportDialog} from './ReportDialog';
import {SnapshotPreview} from './SnapshotPreview';
import {ViewMenuDialog} from './ViewMenuDialog';
import {ViewRow} from './ViewRow';

const OWNER_EMPTY_STATE = {
  title: 'No views yet',
  message:
    'A snapshot keeps the picture, the parts as shown and your measurements. Take one in Fit check to keep its result too.',
};
const GUEST_EMPTY_STATE = {
  title: 'This is the host’s space',
  message:
    'Views are kept only with your own spaces. You can still share a snapshot or a report.',
};

function ViewList({views, shownView, onShowView, onOpenMenu}) {
  const listRef = useRef(null);
  const previousCount = useRef(views.length);
  useEffect(() => {
    if (views.length > previousCount.current) {
      listRef.current.scrollToEnd();
    }
    previousCount.current = views.length;
  }, [views.length]);

  return (
    <List
      ref={listRef}
      role="list"
      data={views}
      keyExtractor={view => view.id}
      // It would scroll a view that moves to the top out of sight.
      maintainVisibleContentPosition={{disabled: true}}
      renderItem={({item: view}) => (
        <ViewRow
          view={view}
          isShown={view === shownView}
          onPress={() => onShowView(view)}
          onOpenMenu={() => onOpenMenu(view.id)}
        />
      )}
    />
  );
}

/** The views of the open space, with Snapshot and the report. */
export function ViewsSheet({scene, shownView, onShowView, onClose}) {
  const views = useSelector(selectOpenViews);
  const spaceTitle = useSelector(selectOpenSpaceTitle);
  const isGuest = !useSelector(selectCanEditLayout);
  const isNarrow = useIsNarrowLayout();
  const capture = useSnapshotCapture(scene);
  const [menuViewId, setMenuViewId] = useState(null);
  const [isReportOpen, setIsReportOpen] = useState(false);
  const menuView = views.find(({id}) => id === menuViewId);

  return (
    <>
      <Sheet title="Views" detail={spaceTitle} onClose={onClose}>
        {views.length > 0 ? (
          <ViewList
            views={views}
            shownView={shownView}
            onShowView={onShowView}
            onOpenMenu={setMenuViewId}
          />
        ) : (
          <ScrollArea contentContainerStyle={styles.empty}>
            <EmptyState
              icon="camera-outline"
              isCompact
              {...(isGuest ? GUEST_EMPTY_STATE : OWNER_EMPTY_STATE)}
            />
          </ScrollArea>
        )}
        <View style={styles.footer}>
          <Button
            title="Snapshot"
            icon="camera-outline"
            isLoading={capture.isPending}
            onPress={() => capture.mutate()}
            style={styles.button}
          />
          <Button
            title={isNarrow ? 'Report' : 'Share a report'}
            aria-label="Share a report"
            icon="file-pdf-box"
            variant="secondary"
            onPress={() => setIsReportOpen(true)}
            style={styles.button}
          />
        </View>
      </Sheet>
      {capture.data && (
        <SnapshotPreview snapshot={capture.data} onClose={capture.reset} />
      )}
      {menuView && (
        <ViewMenuDialog view={menuView} onClose={() => setMenuViewId(null)} />
      )}
      {isReportOpen && <ReportDialog onClose={() => setIsReportOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  empty: {flexGrow: 1},
  footer: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  button: {flex: 1, minHeight: 48, paddingHorizontal: spacing.sm},
});
