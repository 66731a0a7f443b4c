import {useDispatch, useSelector} from 'react-redux';

import {ListRow} from '../../../components';
import {clearPins, selectPinCount} from '../../pins';
import {formatCount} from '../../preferences';
import {useConfirmedAction} from '../hooks/useConfirmedAction';
import {ActionRow} from './ActionRow';

export function ClearPinsRow() {
  const dispatch = useDispatch();
  const pinCount = useSelector(selectPinCount);
  const pinCountText = formatCount(pinCount, 'pin');
  const action = useConfirmedAction({
    confirmation: {
      title: `Clear ${pinCountText}?`,
      message:
        'Pinned designs will no longer reappear at their spots. You can pin them again.',
      confirmTitle: 'Clear pins',
    },
    performAction: () => dispatch(clearPins()),
    successMessage: 'Pins cleared.',
  });

  const rowProps = {icon: 'pin-outline', title: 'Clear pins'};
  return pinCount === 0 ? (
    <ListRow {...rowProps} color="secondaryLabel" value="No pins" />
  ) : (
    <ActionRow {...rowProps} action={action} value={pinCountText} hasChevron />
  );
}
