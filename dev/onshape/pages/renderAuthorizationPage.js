import {escapeHtml, renderPage} from './renderPage.js';

function renderAllowButton({id, name}) {
  return `<button name="accountId" value="${escapeHtml(id)}">Allow as ${escapeHtml(name)}</button>`;
}

export function renderAuthorizationPage(accounts) {
  return renderPage(
    'Authorize Dryfit',
    `<p class="hint">Dryfit asks to read your documents and profile, and to post comments.</p>
    <form method="post" class="choices">
      ${accounts.map(renderAllowButton).join('')}
      <button class="secondary">Deny</button>
    </form>`,
  );
}
