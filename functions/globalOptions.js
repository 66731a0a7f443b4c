import {setGlobalOptions} from 'firebase-functions/options';

// Bounds the cost of a flood of requests. A function can set its own value.
setGlobalOptions({maxInstances: 10});
