import {throttle} from 'es-toolkit';
import {useMemo} from 'react';
import {View} from 'react-native';

import {AppText, IconButton} from '../../../components';
import {useServices} from '../../../services';
import {
  createThemedStyles,
  DOUBLE_TAP_TIMEOUT_MS,
  radii,
  spacing,
} from '../../../theme';

// In Oswald these look like a zero and a one, which no code contains.
const AMBIGUOUS_LETTERS = ['O', 'I'];

function CharacterTile({character}) {
  const styles = useStyles();
  return (
    <View style={styles.tile}>
      <AppText variant="title">{character}</AppText>
      {AMBIGUOUS_LETTERS.includes(character) && (
        <AppText
          variant="label"
          color="secondaryLabel"
          allowFontScaling={false}
          style={styles.caption}>
          letter
        </AppText>
      )}
    </View>
  );
}

/** The code as one tile a character, with the button that shares it. */
export function SessionCode({code}) {
  const styles = useStyles();
  const {pagesUrl, sharing} = useServices();
  const characters = [...code];
  const shareText = useMemo(
    () =>
      throttle(text => sharing.shareText(text), DOUBLE_TAP_TIMEOUT_MS, {
        edges: ['leading'],
      }),
    [sharing],
  );

  function shareInvitation() {
    const url = `${pagesUrl}/join?code=${code}`;
    shareText(`Join my Dryfit session with the code ${code}: ${url}`);
  }

  return (
    <View style={styles.row}>
      <View
        accessible
        role="img"
        aria-label={`Code ${characters.join(' ')}`}
        style={styles.tiles}>
        {characters.map((character, index) => (
          <CharacterTile key={index} character={character} />
        ))}
      </View>
      <IconButton
        icon="share-variant-outline"
        label="Share invitation"
        variant="inset"
        onPress={shareInvitation}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tiles: {flex: 1, flexDirection: 'row', gap: 6},
  tile: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.inset,
  },
  caption: {position: 'absolute', bottom: 2},
}));
