import {ActivityIndicator, ScrollView, StyleSheet} from 'react-native';
import {useDispatch} from 'react-redux';

import {AppText, Chip, useChipScroller} from '../../../../components';
import {ExplodeStyle, getViewStyle} from '../../../../engine/explode';
import {spacing} from '../../../../theme';
import {useModelExplodedViews} from '../../../models';
import {changeExplodeStyle} from '../../layoutThunks';

const BUILT_IN_OPTIONS = [
  {explodeStyle: ExplodeStyle.RADIAL, title: 'Radial'},
  {explodeStyle: ExplodeStyle.ASSEMBLY, title: 'By assembly'},
];

/** Ends the row while the list of CAD's exploded views is missing or has failed. */
function ListStatus({query}) {
  if (query.isError && !query.isFetching) {
    return (
      <Chip
        title="Retry views"
        aria-label="Onshape’s exploded views didn’t load. Retry"
        icon="refresh"
        onPress={() => query.refetch()}
      />
    );
  }
  if (query.data) {
    return null;
  }
  if (query.isPaused) {
    return (
      <AppText
        variant="label"
        color="secondaryLabel"
        maxFontSizeMultiplier={1.2}
        style={styles.status}>
        {'Onshape’s views\nneed a connection'}
      </AppText>
    );
  }
  return (
    query.isFetching && (
      <ActivityIndicator
        aria-label="Looking for exploded views"
        style={styles.status}
      />
    )
  );
}

/** A scrolling row of the two built-in styles and the model's exploded views. */
export function ExplodeStyleChips({model}) {
  const dispatch = useDispatch();
  const selectedStyle = model.viewState.explodeStyle;
  const {scrollerProps, getChipProps} = useChipScroller(selectedStyle);
  const listQuery = useModelExplodedViews(model);
  const viewOptions = (listQuery.data?.views ?? []).map(({id, name}) => ({
    explodeStyle: getViewStyle(id),
    title: name,
    icon: 'cube-outline',
  }));

  return (
    <ScrollView
      {...scrollerProps}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}>
      {[...BUILT_IN_OPTIONS, ...viewOptions].map(
        ({explodeStyle, title, icon}) => (
          <Chip
            key={explodeStyle}
            title={title}
            icon={icon}
            isSelected={explodeStyle === selectedStyle}
            onPress={() => dispatch(changeExplodeStyle(model.id, explodeStyle))}
            {...getChipProps(explodeStyle)}
            style={styles.chip}
          />
        ),
      )}
      <ListStatus query={listQuery} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // The row scrolls to the edges of the dock, under its padding.
  scroller: {flexGrow: 0, marginHorizontal: -spacing.md},
  chips: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    paddingTop: 6,
    paddingBottom: 2,
  },
  chip: {flexGrow: 1, maxWidth: 240},
  status: {paddingHorizontal: spacing.sm},
});
