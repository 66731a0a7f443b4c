import {StatusChip} from '../../../../components';
import {isRateLimit} from '../../../../errors';
import {useExplodedView} from '../../../models';

function getFailureTitle(error) {
  if (error.code === 'network/unreachable') {
    return 'Exploded view needs a connection';
  }
  return isRateLimit(error)
    ? 'Onshape’s limit is reached'
    : 'Exploded view didn’t load';
}

/** Shows why `model` is not in the current state of its exploded view from CAD. */
export function ExplodedViewChip({model, titleSuffix}) {
  const {status, error, retryLoad} = useExplodedView(model);
  if (status === 'current') {
    return null;
  }
  if (status === 'loading') {
    return (
      <StatusChip
        title={`Getting the exploded view${titleSuffix}`}
        icon="cloud-download-outline"
      />
    );
  }
  const warningProps = {icon: 'alert-outline', iconColor: 'warning'};
  if (status === 'deleted') {
    return (
      <StatusChip
        title={`Exploded view was deleted${titleSuffix}`}
        {...warningProps}
      />
    );
  }
  const title =
    (status === 'outdated'
      ? 'Exploded view may be old'
      : getFailureTitle(error)) + titleSuffix;
  return (
    <StatusChip
      title={title}
      aria-label={`${title}. Retry`}
      actionTitle="Retry"
      onPress={retryLoad}
      {...warningProps}
    />
  );
}
