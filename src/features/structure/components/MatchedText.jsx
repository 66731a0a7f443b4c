import {Text} from 'react-native';
import {AppText} from '../../../components';
import {splitByMatches} from '../../../search';
import {createThemedStyles} from '../../../theme';

/** `text` with the search's `terms` emphasised. */
export function MatchedText({text, terms, ...props}) {
  const styles = useStyles();
  return (
    <AppText {...props}>
      {splitByMatches(text, terms).map((segment, index) => (
        <Text key={index} style={segment.isMatch && styles.match}>
          {segment.text}
        </Text>
      ))}
    </AppText>
  );
}

const useStyles = createThemedStyles(colors => ({
  match: {color: colors.link, fontWeight: '700'},
}));
