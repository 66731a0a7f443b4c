import {format} from 'date-fns';
import {sumBy} from 'es-toolkit';

import {formatCount, formatScale} from '../preferences';

const FIRST_CJK_CODE_POINT = 0x2e80;

/** A line for each `{elementRef, scale, missingPartCount}` of `models`, then the date. */
export function listCaptionLines({models, createdAt}) {
  const modelLines = models.map(({elementRef, scale, missingPartCount}) =>
    [
      elementRef.name,
      elementRef.versionName ?? 'Workspace',
      elementRef.configurationName,
      `Scale\u00a0${formatScale(scale)}`,
      missingPartCount > 0 &&
        `${formatCount(missingPartCount, 'part')} not loaded`,
    ]
      .filter(Boolean)
      .join(' · '),
  );
  return [...modelLines, format(createdAt, 'd MMM yyyy, HH:mm')];
}

function estimateWidthEm(text) {
  return sumBy([...text], character => {
    if (character.codePointAt(0) >= FIRST_CJK_CODE_POINT) {
      return 1.1;
    }
    return character === character.toLowerCase() ? 0.55 : 0.78;
  });
}

/** SVG text does not wrap. A word that is wider than `maxWidthEm` is divided. */
export function wrapText(text, maxWidthEm) {
  const segments = text
    .match(/[^ ]+ *| +/g)
    .flatMap(word => (estimateWidthEm(word) > maxWidthEm ? [...word] : word));
  const lines = [''];
  for (const segment of segments) {
    if (estimateWidthEm(lines.at(-1) + segment.trimEnd()) > maxWidthEm) {
      lines.push('');
    }
    lines[lines.length - 1] += segment;
  }
  return lines.map(line => line.trim());
}
