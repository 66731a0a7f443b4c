import {z} from 'zod';
import {auth} from '../admin.js';
import {parseRequest} from '../parseRequest.js';
import {isUserMarkedDeleted} from './deletedUsers.js';

const requestSchema = z.object({
  userId: z.string().regex(/^[A-Za-z\d][\w-]{0,127}$/),
});

/**
 * Returns `{isDeleted}` for `data.userId`. It needs no sign-in, because Firebase
 * ends a phone's session alike for a deleted account, whose data the phone must
 * erase, and for a changed password, whose data it must keep.
 */
export async function getAccountStatus({data}) {
  const {userId} = parseRequest(requestSchema, data);
  const [isMarked, {users}] = await Promise.all([
    isUserMarkedDeleted(userId),
    auth.getUsers([{uid: userId}]),
  ]);
  return {isDeleted: isMarked || users.length === 0};
}
