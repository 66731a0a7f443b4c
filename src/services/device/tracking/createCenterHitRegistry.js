import {EventEmitter} from 'eventemitter3';

// iOS also reports hits on the unbounded extension of a plane, where nothing need be.
const SOURCES_BY_TYPE = {
  ExistingPlaneUsingExtent: 'plane',
  DepthPoint: 'depth',
  FeaturePoint: 'feature',
};

/**
 * Reports what lies under the centre of the screen. Viro runs that hit test for each
 * camera move while the scene has a handler, so `getHandler` gives one only if watched.
 */
export function createCenterHitRegistry() {
  const events = new EventEmitter();

  function handleHitTest({hitTestResults}) {
    const hits = hitTestResults
      .filter(({type}) => type in SOURCES_BY_TYPE)
      .map(({type, transform}) => ({
        source: SOURCES_BY_TYPE[type],
        point: transform.position,
      }));
    events.emit('hits', hits);
  }

  return {
    getHandler: () =>
      events.listenerCount('hits') > 0 ? handleHitTest : undefined,
    subscribe(listener) {
      events.on('handlerChange', listener);
      return () => events.off('handlerChange', listener);
    },
    /** Calls `listener` with `{source, point}[]`. Returns the function that stops it. */
    watchCenterHits(listener) {
      events.on('hits', listener).emit('handlerChange');
      return () => events.off('hits', listener).emit('handlerChange');
    },
  };
}
