export {
  useBackButton,
  useIncomingLink,
  useIsForeground,
  useIsOnline,
} from './deviceHooks';
export {ServicesContext, useServices} from './ServicesContext';
