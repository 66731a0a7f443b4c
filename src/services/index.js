export {
  useBackButton,
  useIncomingLink,
  useIsActive,
  useIsForeground,
  useIsOnline,
} from './deviceHooks';
export {ServicesContext, useServices} from './ServicesContext';
