import {WRITE_SCOPE} from '../state/grants.js';
import {escapeHtml, renderPage} from './renderPage.js';

function renderAllowButton({id, name}) {
  return `<button name="accountId" value="${escapeHtml(id)}">Allow as ${escapeHtml(name)}</button>`;
}

export function renderAuthorizationPage(accounts, scopes) {
  const action = scopes.includes(WRITE_SCOPE)
    ? 'write to your documents'
    : 'post comments';
  return renderPage(
    'Authorize Dryfit',
    `<p class="hint">Dryfit asks to read your documents and profile, and to ${action}.</p>
    <form method="post" class="choices">
      ${accounts.map(renderAllowButton).join('')}
      <button class="secondary">Deny</button>
    </form>`,
  );
}
