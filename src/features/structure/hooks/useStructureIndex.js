import {useEffect, useState} from 'react';
import {runInSlices} from '../../../engine/model';
import {createStructureIndex} from '../searchStructure';

/**
 * Indexes `partTree` between frames. Returns null at first, and after a live
 * update the previous tree's index until the new one is ready.
 */
export function useStructureIndex(partTree) {
  const [structureIndex, setStructureIndex] = useState(null);
  useEffect(() => {
    let isCurrent = true;
    runInSlices(createStructureIndex(partTree)).then(result => {
      if (isCurrent) {
        setStructureIndex(result);
      }
    });
    return () => {
      isCurrent = false;
    };
  }, [partTree]);
  return structureIndex;
}
