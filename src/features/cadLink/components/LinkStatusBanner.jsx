import {Banner} from '../../../components';
import {getErrorMessage} from '../../../errors';
import {useCadLink} from '../hooks/useCadLink';

function formatLinkError(error) {
  // The provider may send only an OAuth code, such as access_denied.
  const reason = error.details?.providerMessage?.replaceAll('_', ' ');
  return getErrorMessage(error) + (reason ? ` Reason: ${reason}` : '');
}

export function LinkStatusBanner({step, error}) {
  const link = useCadLink();

  if (step === 'failed') {
    return <Banner tone="error" message={formatLinkError(error)} />;
  }
  if (step === 'waiting') {
    return (
      <Banner
        icon="web"
        message="Approve Dryfit in your browser, and you’ll come back here."
      />
    );
  }
  if (step === 'idle' && link) {
    return (
      <Banner
        tone="warning"
        message={getErrorMessage({code: 'cad/link-expired'})}
      />
    );
  }
  return null;
}
