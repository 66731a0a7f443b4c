import {ScrollView, StyleSheet, View} from 'react-native';
import {AppText, Touchable} from '../../../../components';
import {spacing, TOUCH_TARGET_SIZE} from '../../../../theme';
import {useIsToolShort} from './ToolLayout';

/** A tool's scrolling list of SavedRows. */
export function SavedList({label, children}) {
  // Half a row shows that the list scrolls.
  const maxRowCount = useIsToolShort() ? 2.5 : 3.5;
  return (
    <ScrollView
      role="list"
      aria-label={label}
      style={{maxHeight: maxRowCount * TOUCH_TARGET_SIZE}}>
      {children}
    </ScrollView>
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
