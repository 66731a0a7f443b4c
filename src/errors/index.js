export {AppError} from 'dryfit-functions/shared/AppError';

export {getErrorMessage} from './errorMessages';
