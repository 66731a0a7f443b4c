import {useEffect, useState} from 'react';
import {SurfaceHighlights} from '../../../engine/scene';

/** Draws `highlights`, as SurfaceHighlights takes them, while the caller is mounted. */
export function useSurfaceHighlights(scene, highlights) {
  const [group] = useState(() => new SurfaceHighlights());

  useEffect(() => {
    scene.add(group);
    return () => {
      group.dispose();
      scene.requestFrame();
    };
  }, [group, scene]);

  useEffect(() => {
    group.setHighlights(highlights);
    scene.requestFrame();
  }, [group, highlights, scene]);
}
