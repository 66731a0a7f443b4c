// The phone's loader, as one entry point for importAppModule.
export {AppError} from 'dryfit-functions/shared/AppError';
export {createTestPhone} from '../../../src/features/models/live/__fixtures__/testPhone.js';
export {selectLiveStatus} from '../../../src/features/models/state/selectors.js';
