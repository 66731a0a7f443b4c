export {getBackoffDelayMs, RETRY_DELAYS_MS} from './backoff';
export {startOutbox} from './startOutbox';
