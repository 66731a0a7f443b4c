import {MathUtils} from 'three';
import {formatCount, formatSize} from '../../preferences';

const MAX_LISTED_NAME_COUNT = 3;

/** What distinguishes a joint from others of the same name, or null. */
export function getJointCaption({mate, axis, edge}, partTree, isNameShared) {
  const owner = isNameShared && partTree.getNode(mate.ownerId);
  const verb = axis.isRotation ? 'Turn' : 'Slide';
  const hasSibling = edge.axes.some(
    other => other !== axis && other.isRotation === axis.isRotation,
  );
  const captions = [
    edge.axes.length > 1 &&
      (hasSibling ? `${verb} ${axis.name.slice(-1)}` : verb),
    owner &&
      [owner.name, owner.instanceNumber && `<${owner.instanceNumber}>`]
        .filter(Boolean)
        .join(' '),
  ];
  return captions.filter(Boolean).join(' · ') || null;
}

export function getJointName({mate}) {
  return mate.name || 'Unnamed mate';
}

/** "135°" or "240 mm". Beyond one turn, an unlimited joint shows the remainder. */
export function formatJointValue({axis}, value, units) {
  if (!axis.isRotation) {
    const meters = Math.round(value * 1e4) / 1e4;
    return `${meters < 0 ? '-' : ''}${formatSize([Math.abs(meters)], units)}`;
  }
  const degrees = Math.round(MathUtils.radToDeg(value));
  const isWrapped = axis.max === Infinity && Math.abs(degrees) > 360;
  return `${isWrapped ? degrees % 360 : degrees}°`;
}

function formatHeldMates(names) {
  const distinctNames = [...new Set(names)].filter(Boolean);
  const list =
    distinctNames.slice(0, MAX_LISTED_NAME_COUNT).join(', ') +
    (distinctNames.length > MAX_LISTED_NAME_COUNT ? '…' : '');
  const text = `${formatCount(names.length, 'unsupported or incomplete mate')} held rigid`;
  return list ? `${text}: ${list}` : text;
}

/** A line for each reason why less moves than the design has. */
export function listMotionNotes({
  heldMateNames,
  lockedCount = 0,
  missingPartCount = 0,
}) {
  return [
    heldMateNames.length > 0 && formatHeldMates(heldMateNames),
    lockedCount > 0 && `${formatCount(lockedCount, 'joint')} locked in Onshape`,
    missingPartCount > 0 &&
      `${formatCount(missingPartCount, 'part')} not loaded. The mates still apply`,
  ].filter(Boolean);
}
