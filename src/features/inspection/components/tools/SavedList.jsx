import {Children} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {
  AppText,
  Touchable,
  TouchBlocker,
  useIsShortLayout,
} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {RowViewport} from './RowViewport';

/** A tool's scrolling list of SavedRows. */
export function SavedList({label, children}) {
  const rowCount = Children.count(children);
  const maxRowCount = useIsShortLayout() ? 2 : 3;
  return (
    <RowViewport
      rowCount={rowCount}
      rowHeight={TOUCH_TARGET_SIZE}
      reservedRowCount={Math.min(rowCount, maxRowCount)}
      renderList={scrollProps => (
        <>
          <ScrollView role="list" aria-label={label} {...scrollProps}>
            {children}
          </ScrollView>
          <TouchBlocker key={rowCount} />
        </>
      )}
    />
  );
}

/** `children` are the row's icon buttons. Without `onPress`, its text is not a button. */
export function SavedRow({title, subtitle, value, children, ...props}) {
  const Summary = props.onPress ? Touchable : View;
  const textProps = {numberOfLines: 1, maxFontSizeMultiplier: 1.2};
  return (
    <View role="listitem" style={styles.row}>
      <Summary
        accessible
        aria-label={[value, title, subtitle].filter(Boolean).join(', ')}
        style={styles.summary}
        {...props}>
        <View style={styles.names}>
          <AppText {...textProps} variant="secondary">
            {title}
          </AppText>
          <AppText {...textProps} variant="label" color="secondaryLabel">
            {subtitle}
          </AppText>
        </View>
        <AppText {...textProps} variant="readout">
          {value}
        </AppText>
      </Summary>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs},
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: TOUCH_TARGET_SIZE,
    paddingLeft: spacing.lg,
  },
  names: {flex: 1},
});
