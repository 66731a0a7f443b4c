import {omit} from 'es-toolkit';
import {expandAssembly} from '../model/expandAssembly.js';
import {applyExplodedView, listExplodedViews} from '../model/explodedViews.js';
import {formatFeatures} from './assemblyFeatures.js';
import {resolveTarget} from './resolveTarget.js';

function formatReference(target) {
  return {
    documentId: target.document.id,
    documentMicroversion: target.microversion.id,
    documentVersion: target.version?.id,
    elementId: target.elementId,
    configuration: target.configuration,
    fullConfiguration: target.configuration,
  };
}

function formatPartReference({source, part}) {
  return {
    ...formatReference(source),
    partId: part?.partId ?? '',
    isStandardContent: false,
  };
}

function formatInstance(instance) {
  const {id, name, source, isAssembly, isSuppressed} = instance;
  return {
    id,
    name,
    type: isAssembly ? 'Assembly' : 'Part',
    suppressed: isSuppressed,
    ...(isAssembly ? formatReference(source) : formatPartReference(instance)),
  };
}

function formatOccurrence({instance, path, transform}) {
  return {
    path,
    // Onshape's matrices are row-major and three's are column-major.
    transform: transform.clone().transpose().toArray(),
    hidden: instance.isHidden,
    fixed: instance.isFixed,
  };
}

function formatDistinctParts(instances) {
  const instancesByPart = new Map(
    instances
      .filter(({part, isSuppressed}) => part && !isSuppressed)
      .map(instance => [instance.part, instance]),
  );
  return [...instancesByPart.values()].map(instance => ({
    ...formatPartReference(instance),
    bodyType: instance.part.bodyType,
  }));
}

/** Returns a recorded definition without the mate data that `query` does not request. */
function formatRecording({definition}, query) {
  const omittedKeys = [
    ...(query.includeMateFeatures === 'true' ? [] : ['features']),
    ...(query.includeMateConnectors === 'true' ? [] : ['mateConnectors']),
  ];
  const formatEntry = entry => omit(entry, omittedKeys);
  return {
    ...definition,
    rootAssembly: formatEntry(definition.rootAssembly),
    subAssemblies: definition.subAssemblies?.map(formatEntry),
    parts: definition.parts?.map(formatEntry),
  };
}

export function getExplodedViews(call) {
  const target = resolveTarget(call, {type: 'ASSEMBLY'});
  return listExplodedViews(target).map(({id, name}) => ({id, name}));
}

export function getAssemblyDefinition(call) {
  const target = resolveTarget(call, {type: 'ASSEMBLY'});
  if (target.element.recording) {
    return formatRecording(target.element.recording, call.query);
  }
  const {includeMateFeatures, includeNonSolids, excludeSuppressed} = call.query;
  const {assemblies, occurrences} = expandAssembly(call.state, target);
  if (call.query.explodedViewId) {
    applyExplodedView({assemblies, occurrences}, call.query.explodedViewId);
  }

  function isListed({part, isSuppressed}) {
    const isNonSolid = part !== undefined && part.bodyType !== 'solid';
    return (
      (!isNonSolid || includeNonSolids === 'true') &&
      (!isSuppressed || excludeSuppressed !== 'true')
    );
  }

  const [rootAssembly, ...subAssemblies] = assemblies.map(assembly => ({
    ...formatReference(assembly.target),
    instances: assembly.instances.filter(isListed).map(formatInstance),
    patterns: [],
    ...(includeMateFeatures === 'true' && {features: formatFeatures(assembly)}),
  }));
  return {
    rootAssembly: {
      ...rootAssembly,
      // Onshape does not list occurrences in tree order.
      occurrences: occurrences
        .filter(({instance}) => isListed(instance))
        .map(formatOccurrence)
        .reverse(),
    },
    subAssemblies,
    parts: formatDistinctParts(
      assemblies.flatMap(({instances}) => instances.filter(isListed)),
    ),
    partStudioFeatures: [],
  };
}
