import {getElementId} from '../model/elements.js';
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

/** Frames the extension for the document's first tab, with the query that Onshape sends. */
function renderPanel(document, panelUrl, isOpen) {
  const {id, workspaceId, design, owner} = document;
  const query = new URLSearchParams({
    documentId: id,
    revisionType: 'w',
    revisionId: workspaceId,
    elementId: getElementId(document, design.elements[0].name),
    configuration: '{$configuration}',
    userId: owner.id,
  });
  return `<details class="panel" name="panel" ${isOpen ? 'open' : ''}>
    <summary>Dryfit panel</summary>
    <iframe title="Dryfit panel for ${escapeHtml(design.name)}" loading="lazy" src="${escapeHtml(`${panelUrl}?${query}`)}"></iframe>
  </details>`;
}

function renderDocument(document, panelHtml) {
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
    ${panelHtml}
  </section>`;
}

export function renderEditorPage(documents, panelUrl) {
  const sections = documents.map((document, index) =>
    renderDocument(
      document,
      panelUrl ? renderPanel(document, panelUrl, index === 0) : '',
    ),
  );
  return renderPage(
    'Designer’s documents',
    `<p class="hint">Change a dimension and watch the model follow in Dryfit. Reload to see new comments.</p>
    ${sections.join('')}`,
  );
}
