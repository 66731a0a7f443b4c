import {Banner, Button, EmptyState} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useSessionCommand} from '../hooks/useSessionCommand';
import {verifyAccess} from '../state/sessionThunks';

/** Replaces the scene for a guest who can read none of the session's `documentIds` in CAD. */
export function AccessDeniedState({documentIds, isCompact}) {
  const {mutate, isPending, error} = useSessionCommand(verifyAccess);
  return (
    <EmptyState
      isCompact={isCompact}
      icon="lock-outline"
      title="No access to this model"
      message="Ask the host to share its document with you in Onshape.">
      {error && <Banner tone="error" message={getErrorMessage(error)} />}
      <Button
        title="Retry"
        isLoading={isPending}
        onPress={() => mutate(documentIds)}
      />
    </EmptyState>
  );
}
