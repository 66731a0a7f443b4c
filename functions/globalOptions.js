import {setGlobalOptions} from 'firebase-functions/options';

// Bounds the cost of excessive traffic. A function can set its own value.
setGlobalOptions({maxInstances: 10});
