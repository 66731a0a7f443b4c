import {STATUS_CODES} from 'node:http';
import {HttpError} from '../HttpError.js';
import {applyDeferredCalls, deferCall, takeFault} from '../state/faults.js';
import {sleepUntil} from '../state/latency.js';
import {
  createBytesReply,
  createErrorReply,
  createJsonReply,
  Reply,
  sendReply,
} from './Reply.js';

function createFaultReply({status, oauthError, retryAfterSeconds}) {
  if (oauthError) {
    return createJsonReply({error: oauthError}, status);
  }
  if (status === 502) {
    const page = '<html><body><h1>502 Bad Gateway</h1></body></html>';
    return createBytesReply(page, 'text/html', status);
  }
  const reply = createErrorReply(status, STATUS_CODES[status]);
  if (status === 429) {
    reply.headers['Retry-After'] = retryAfterSeconds;
  }
  return reply;
}

export function corruptReply(reply, corruption) {
  if (!corruption || reply.status !== 200) {
    return reply;
  }
  const body =
    corruption === 'truncated'
      ? reply.body.subarray(0, Math.floor(reply.body.length / 2))
      : Buffer.alloc(reply.body.length, 'garbage');
  return new Reply({...reply, body});
}

async function runHandler(handleCall, fault) {
  try {
    const result = await handleCall(fault);
    return result instanceof Reply ? result : createJsonReply(result);
  } catch (error) {
    if (error instanceof HttpError) {
      return createErrorReply(error.status, error.message);
    }
    throw error;
  }
}

/**
 * Responds to one call of `account` with the JSON or Reply that `handleCall`
 * returns, after logging the call and applying the account's latency and fault.
 */
export async function serveCall(
  {account, path, request, response},
  handleCall,
) {
  const startMs = performance.now();
  const call = {method: request.method, path, query: request.query};
  account.calls.push(call);
  const fault = takeFault(account, call) ?? {};

  // With `dropReply` the call takes effect although the client receives a failure.
  const isRejected = fault.status && !fault.dropReply;
  const handlerReply = isRejected ? null : await runHandler(handleCall, fault);
  const reply = fault.status
    ? createFaultReply(fault)
    : corruptReply(handlerReply, fault.corruption);
  call.status = reply.status;

  await applyDeferredCalls(account);
  if (isRejected && fault.applyAfterCallCount) {
    deferCall(account, fault.applyAfterCallCount, () =>
      runHandler(handleCall, fault),
    );
  }

  await sleepUntil(startMs + account.latency.callMs + (fault.delayMs ?? 0));
  if (fault.dropReply && !fault.status) {
    response.destroy();
  } else {
    sendReply(response, reply);
  }
}
