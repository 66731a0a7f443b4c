import {useBackgroundTask} from '../../models';
import {startPictureCleanup} from '../viewPictures';

/** While mounted, deletes the files of removed views. */
export function usePictureCleanup() {
  useBackgroundTask(startPictureCleanup);
}
