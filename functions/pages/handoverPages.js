import {escape as escapeHtml} from 'es-toolkit';
import {formatOnshapeUrl, parseOnshapeLink} from '../shared/onshapeUrls.js';
import {sessionCodeSchema} from '../shared/sessionSchemas.js';

function renderButton(title, url, variant = 'primary') {
  return `<a class="button ${variant}" href="${escapeHtml(url)}">${title}</a>`;
}

/** Returns the Page for an unknown path, or for a parameter that is invalid. */
export function createNotFoundPage() {
  return {
    status: 404,
    title: 'This link is incomplete',
    message:
      'Part of it may have been cut off. Scan the code again, or ask the sender for a new link.',
  };
}

/** Returns the Page that hands the Onshape link in `url` over to the app. */
export function createOpenPage({url}) {
  const link = typeof url === 'string' && parseOnshapeLink(url);
  if (!link) {
    return createNotFoundPage();
  }
  const onshapeUrl = formatOnshapeUrl(link.origin, link);
  const appUrl = `dryfit://open?url=${encodeURIComponent(onshapeUrl)}`;
  return {
    status: 200,
    title: 'See it in your room',
    message: 'Dryfit places this Onshape model in front of you, at true size.',
    appUrl,
    bodyHtml: `<div class="actions">
${renderButton('Open in Dryfit', appUrl)}
${renderButton('Open in Onshape', onshapeUrl, 'secondary')}
</div>
<p class="note">Nothing happens? Install Dryfit on this phone, then come back to this page.</p>`,
  };
}

/** Returns the Page that hands a session's code over to the app. It does not look the session up. */
export function createJoinPage(query) {
  const {success, data: code} = sessionCodeSchema.safeParse(query.code);
  if (!success) {
    return createNotFoundPage();
  }
  const characters = [...code];
  const appUrl = `dryfit://join?code=${code}`;
  return {
    status: 200,
    title: 'Join the session',
    message: 'You’ll see the host’s models in your own room, at true size.',
    appUrl,
    bodyHtml: `<div class="session-code" role="img" aria-label="Code ${characters.join(' ')}">
${characters.map(character => `<span>${character}</span>`).join('')}
</div>
<div class="actions">${renderButton('Open in Dryfit', appUrl)}</div>
<p class="note">Or open Dryfit on your phone, tap Join and enter this code.</p>`,
  };
}
