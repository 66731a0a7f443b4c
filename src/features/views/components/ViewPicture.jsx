import {StoredPicture} from '../../../components';
import {useFileUri} from '../../../queries';
import {getPicturePath} from '../viewPictures';

export function ViewPicture({view, ...props}) {
  const uri = useFileUri(getPicturePath(view.id));
  return <StoredPicture aria-hidden uri={uri} {...props} />;
}
