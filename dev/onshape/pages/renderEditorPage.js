import {COMMENT_STATES} from '../state/comments.js';
import {escapeHtml, renderPage} from './renderPage.js';

function renderParameter(document, name, {label, min, max}) {
  const value = document.currentMicroversion.parameters[name];
  return `<form class="parameter" method="post" action="/editor/${document.id}/parameters/${name}">
    <label>${label}
      <input name="value" type="number" required min="${min}" max="${max}" value="${value}">
    </label>
    <button aria-label="Apply ${label}">Apply</button>
  </form>`;
}

function renderComment(comment) {
  const {authorName, message, createdAt, parentId, attachment, state} = comment;
  const time = new Date(createdAt).toLocaleString();
  const detail = [
    parentId ? `replied ${time}` : time,
    attachment && 'with a picture',
    state === COMMENT_STATES.resolved && 'resolved',
  ]
    .filter(Boolean)
    .join(' · ');
  return `<p class="comment"><b>${escapeHtml(authorName)}</b> <small>${detail}</small>\n${escapeHtml(message)}</p>`;
}

function renderDocument(document) {
  const {id, design, comments} = document;
  const parameterForms = Object.entries(design.parameters ?? {}).map(
    ([name, parameter]) => renderParameter(document, name, parameter),
  );
  return `<section class="card" id="${id}">
    <img src="/editor/${id}/thumbnail.png" alt="" loading="lazy">
    <div>
      <h2>${escapeHtml(design.name)}</h2>
      ${parameterForms.join('')}
      <h3>Comments</h3>
      ${comments.map(renderComment).join('') || '<small>None yet.</small>'}
    </div>
  </section>`;
}

export function renderEditorPage(documents) {
  return renderPage(
    'Designer’s documents',
    `<p class="hint">Change a dimension and watch the model follow in Dryfit. Reload to see new comments.</p>
    ${documents.map(renderDocument).join('')}`,
  );
}
