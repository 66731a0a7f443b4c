export {AppError} from 'dryfit-functions/shared/AppError';

export {getErrorMessage} from './errorMessages';
export {isRateLimit} from './isRateLimit';
