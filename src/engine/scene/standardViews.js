/**
 * Onshape's six views. Each names the CAD axis that points at the viewer, and the
 * one that points up on screen.
 */
export const STANDARD_VIEWS = {
  top: {normalAxis: '+z', upAxis: '+y'},
  front: {normalAxis: '-y', upAxis: '+z'},
  right: {normalAxis: '+x', upAxis: '+z'},
  bottom: {normalAxis: '-z', upAxis: '-y'},
  back: {normalAxis: '+y', upAxis: '+z'},
  left: {normalAxis: '-x', upAxis: '+z'},
};
