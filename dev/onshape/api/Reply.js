/** An HTTP response as a value, so that a fault can delay, damage or drop it. */
export class Reply {
  constructor({status = 200, headers = {}, body = ''}) {
    this.status = status;
    this.headers = headers;
    this.body = Buffer.from(body);
  }
}

export function createBytesReply(body, mimeType, status = 200) {
  return new Reply({status, headers: {'Content-Type': mimeType}, body});
}

export function createJsonReply(json, status = 200) {
  return createBytesReply(JSON.stringify(json), 'application/json', status);
}

export function createErrorReply(status, message) {
  return createJsonReply({message, status, code: 0, moreInfoUrl: ''}, status);
}

export function sendReply(response, {status, headers, body}) {
  response.status(status).set(headers).end(body);
}
