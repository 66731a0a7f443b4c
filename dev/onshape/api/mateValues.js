import {capitalize} from 'es-toolkit';
import {HttpError} from '../HttpError.js';
import {expandAssembly} from '../model/expandAssembly.js';
import {formatFeatures} from './assemblyFeatures.js';
import {resolveTarget} from './resolveTarget.js';

function listEntries(assembly, ownerOccurrencePath) {
  return formatFeatures(assembly)
    .filter(({featureData: {mateType}}) => mateType && mateType !== 'FASTENED')
    .map(({id, featureData}) => ({
      featureId: id,
      jsonType: capitalize(featureData.mateType),
      mateName: featureData.name,
      ownerOccurrencePath,
    }));
}

/** Lists the movable mates with the fields of the OpenAPI file. A recording has none. */
export function getMateValues(call) {
  if (call.params.wvm === 'm') {
    throw new HttpError(404, 'matevalues takes no microversion.');
  }
  const target = resolveTarget(call, {type: 'ASSEMBLY'});
  if (target.element.recording) {
    return {mateValues: []};
  }
  const {assemblies, occurrences} = expandAssembly(call.state, target);
  return {
    mateValues: [
      ...listEntries(assemblies[0], []),
      ...occurrences
        .filter(({instance}) => instance.assembly)
        .flatMap(({instance, path}) => listEntries(instance.assembly, path)),
    ],
  };
}
