import {useQuery} from '@tanstack/react-query';

import {useServices} from '../services';
import {THUMBNAIL_DIRECTORY} from '../thumbnailDirectory';

const UNUSED_QUERY_LIFETIME_MS = 5 * 60_000;

/** The path is among the document's thumbnails, so it is purged with them. */
export function getAttachmentPath(documentId, attachment) {
  return `${THUMBNAIL_DIRECTORY}/${documentId}/comments/${attachment.id}.jpg`;
}

/**
 * Queries the URI of a comment's unsent `picturePath`, or else of its `attachment`,
 * which is downloaded once.
 */
export function useCommentPicture(documentId, comment, {isEnabled}) {
  const {cad, files} = useServices();
  const {picturePath, cadCommentId, attachment} = comment;
  const path = picturePath ?? getAttachmentPath(documentId, attachment);
  return useQuery({
    queryKey: ['commentPicture', path],
    async queryFn() {
      if (!picturePath && !(await files.hasFile(path))) {
        const {pictureBase64} = await cad.callOperation('getCommentPicture', {
          cadCommentId,
          attachment,
        });
        await files.writeBase64(path, pictureBase64);
      }
      return files.getUri(path);
    },
    enabled: isEnabled,
    networkMode: 'always',
    refetchOnReconnect: true,
    staleTime: Infinity,
    gcTime: UNUSED_QUERY_LIFETIME_MS,
  });
}
