import {StyleSheet, View} from 'react-native';

import {spacing} from '../theme';
import {AppText} from './AppText';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A row of a Card. With `onPress` the whole row is a button. */
export function ListRow({
  title,
  subtitle,
  value,
  icon,
  color = 'label',
  leading,
  trailing,
  hasChevron = false,
  style,
  ...props
}) {
  const Container = props.onPress ? Touchable : View;
  return (
    <Container style={[styles.row, style]} {...props}>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <View style={styles.text}>
        <AppText variant="bodyStrong" color={color} numberOfLines={2}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="secondary" color="secondaryLabel">
            {subtitle}
          </AppText>
        )}
      </View>
      {Boolean(value) && (
        <AppText
          variant="secondary"
          color="secondaryLabel"
          style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <Icon name="chevron-right" color="secondaryLabel" />}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 56,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  text: {flex: 1},
  value: {maxWidth: '55%', textAlign: 'right'},
});
