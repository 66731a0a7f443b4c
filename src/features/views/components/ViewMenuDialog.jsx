import {useMutation} from '@tanstack/react-query';
import {format} from 'date-fns';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import {useDispatch, useSelector} from 'react-redux';

import {
  AppText,
  Banner,
  Button,
  IconButton,
  ItemMenuDialog,
} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useServices} from '../../../services';
import {spacing} from '../../../theme';
import {getCaptionedPath, sharePicture} from '../viewPictures';
import {viewNameSchema} from '../viewSchema';
import {selectOpenViews} from '../viewSelectors';
import {viewDeleted, viewRenamed, viewsSwapped} from '../viewsSlice';
import {describeView} from '../viewText';
import {ViewPicture} from './ViewPicture';

const PICTURE_HEIGHT_FRACTION = 0.24;

function OrderControls({view}) {
  const dispatch = useDispatch();
  const views = useSelector(selectOpenViews);
  const index = views.indexOf(view);
  const getMoveProps = neighbor => ({
    variant: 'inset',
    disabled: !neighbor,
    onPress: () => dispatch(viewsSwapped([view.id, neighbor.id])),
  });
  return (
    <View style={styles.row}>
      <AppText aria-live="polite" style={styles.fill}>
        {`Step ${index + 1} of ${views.length}`}
      </AppText>
      <IconButton
        icon="arrow-up"
        label="Move up"
        {...getMoveProps(views[index - 1])}
      />
      <IconButton
        icon="arrow-down"
        label="Move down"
        {...getMoveProps(views[index + 1])}
      />
    </View>
  );
}

function ShareButton({view}) {
  const services = useServices();
  const share = useMutation({
    async mutationFn() {
      const base64 = await services.files.readBase64(getCaptionedPath(view.id));
      await sharePicture(view, base64, services);
    },
    networkMode: 'always',
  });
  return (
    <>
      {share.isError && (
        <Banner tone="error" message={getErrorMessage(share.error)} />
      )}
      <Button
        title="Share picture"
        icon="share-variant-outline"
        isLoading={share.isPending}
        onPress={() => share.mutate()}
      />
    </>
  );
}

/** Shares, reorders, renames or deletes a view. */
export function ViewMenuDialog({view, onClose}) {
  const dispatch = useDispatch();
  const {height} = useWindowDimensions();

  const renderMenu = ({startRenaming, startDeletion}) => (
    <>
      <ViewPicture
        view={view}
        contentFit="contain"
        style={{height: height * PICTURE_HEIGHT_FRACTION}}
      />
      <OrderControls view={view} />
      <ShareButton view={view} />
      <View style={styles.row}>
        <Button
          title="Rename"
          variant="secondary"
          onPress={startRenaming}
          style={styles.fill}
        />
        <Button
          title="Delete"
          variant="destructive"
          onPress={startDeletion}
          style={styles.fill}
        />
      </View>
      <Button title="Done" variant="secondary" onPress={onClose} />
    </>
  );

  return (
    <ItemMenuDialog
      noun="view"
      title={view.name}
      message={`${describeView(view)} · Saved ${format(view.createdAt, 'd MMM yyyy')}`}
      renaming={{
        name: view.name,
        nameSchema: viewNameSchema,
        onRename: name => dispatch(viewRenamed({id: view.id, name})),
      }}
      deletion={{
        message: `“${view.name}” and its picture are deleted from this phone.`,
        onDelete: () => dispatch(viewDeleted(view.id)),
      }}
      renderMenu={renderMenu}
      onClose={onClose}
    />
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  fill: {flex: 1},
});
