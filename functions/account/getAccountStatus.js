import {z} from 'zod';
import {parseRequest} from '../parseRequest.js';
import {hasDeletionReceipt} from './deletedUsers.js';

const requestSchema = z.object({
  userId: z.string().regex(/^[A-Za-z\d][\w-]{0,127}$/),
});

/**
 * Returns `{isDeleted}` for `data.userId`. It needs no sign-in, because Firebase
 * ends a phone's session alike for a deleted account, whose data the phone must
 * erase, and for a changed password, whose data it must keep.
 *
 * An unknown id is not deleted: it may belong to another Firebase project, as
 * after a staging build is installed over a release.
 */
export async function getAccountStatus({data}) {
  const {userId} = parseRequest(requestSchema, data);
  return {isDeleted: await hasDeletionReceipt(userId)};
}
