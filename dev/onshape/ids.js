import {createHash, randomBytes} from 'node:crypto';

const ID_BYTE_COUNT = 12;

function hashValues(values) {
  return createHash('sha256')
    .update(JSON.stringify(values))
    .digest()
    .subarray(0, ID_BYTE_COUNT);
}

/** Returns a 24-digit hex id that depends only on the JSON of `values`. */
export function deriveId(...values) {
  return hashValues(values).toString('hex');
}

/** Returns a base64 instance id, which can contain `/` and `+`. */
export function deriveInstanceId(...values) {
  return `M${hashValues(values).toString('base64')}`;
}

export function createRandomId() {
  return randomBytes(ID_BYTE_COUNT).toString('hex');
}

/** Returns a secret that ends in `==`, so a client must form-encode it. */
export function createSecret() {
  return randomBytes(22).toString('base64');
}

/** Returns "Arm" for the instance name "Arm <2>". */
export function removeInstanceCounter(instanceName) {
  return instanceName.replace(/ <\d+>$/, '');
}
