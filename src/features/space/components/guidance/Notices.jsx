import {useState} from 'react';

import {Banner, ControlView} from '../../../../components';
import {createThemedStyles, radii, spacing} from '../../../../theme';
import {SessionStatus} from '../../../session';
import {TRACKING_HINTS} from '../../coaching';
import {SIDE_PANEL_WIDTH} from '../../controlSizes';
import {useTrackingStatus} from '../../hooks/useTracking';

/** Conditions that last: the session's, lost tracking, a phone without AR, and reduced detail. */
export function Notices({model, isReady, isArSupported, isTrackingNeeded}) {
  const styles = useStyles();
  const trackingStatus = useTrackingStatus();
  const [dismissedKeys, setDismissedKeys] = useState([]);
  const trackingHint = TRACKING_HINTS[trackingStatus] ?? TRACKING_HINTS.lost;

  const notices = [
    !isArSupported && {
      key: 'noAr',
      icon: 'cube-off-outline',
      message: 'This phone doesn’t support AR, so models open in 3D.',
    },
    model?.isDetailReduced &&
      model.missingPartCount === 0 && {
        key: `reducedDetail:${model.id}`,
        icon: 'triangle-outline',
        message:
          'Detail is reduced to keep this large model smooth. Every part is here.',
      },
  ].filter(notice => notice && !dismissedKeys.includes(notice.key));

  return (
    <ControlView style={styles.column}>
      <SessionStatus hasView={isReady} />
      {isTrackingNeeded && trackingStatus !== 'normal' && (
        <Banner
          tone="warning"
          icon={trackingHint.icon}
          message={`Tracking lost. ${trackingHint.detail}.`}
          style={styles.notice}
        />
      )}
      {notices.map(({key, ...notice}) => (
        <Banner
          key={key}
          {...notice}
          action={{
            title: 'OK',
            onPress: () => setDismissedKeys([...dismissedKeys, key]),
          }}
          style={styles.notice}
        />
      ))}
    </ControlView>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {gap: spacing.sm, pointerEvents: 'box-none'},
  notice: {
    maxWidth: SIDE_PANEL_WIDTH,
    borderWidth: 1,
    borderRadius: radii.card,
    borderColor: colors.floatingBorder,
    backgroundColor: colors.floatingPanel,
  },
}));
