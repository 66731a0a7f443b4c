import {format} from 'date-fns';

import {formatModelSize} from '../../models';
import {listCaptionLines} from '../../snapshots';
import {describeDistortions} from '../viewText';
import {html} from './html';
import {renderStyles} from './renderStyles';

// Beside the picture, more rows would make a block too tall to keep on one page.
const MAX_SIDE_ROW_COUNT = 9;

const EDIT_WARNING = html`<p class="detail warning">
  The document was edited after this view.
</p>`;

function renderModel(model, units) {
  const {name, documentName, versionId, versionName} = model.elementRef;
  const {configuration, configurationName} = model.elementRef;
  const workspaceName = versionName
    ? `${versionName} (workspace)`
    : 'Workspace';
  return html`<tr>
    <td><strong>${name}</strong></td>
    <td>${documentName}</td>
    <td>${versionId ? versionName : workspaceName}</td>
    <td>${configurationName ?? (configuration ? 'Custom' : 'Default')}</td>
    <td>${model.sizeMeters ? formatModelSize(model, units) : 'Not loaded'}</td>
  </tr>`;
}

function renderModels(models, units) {
  return html`<h2>Models</h2>
    <table>
      <thead>
        <tr>
          <th>Model</th>
          <th>Document</th>
          <th>Version</th>
          <th>Configuration</th>
          <th>Size</th>
        </tr>
      </thead>
      ${models.map(model => renderModel(model, units))}
    </table>`;
}

function renderRow({title, detail, value, color}) {
  return html`<div class="row">
    <div>
      ${title}
      <p class="detail">${detail}</p>
    </div>
    <strong class="${color}">${value}</strong>
  </div>`;
}

function renderFitResult({modelName, title, color, detail, rows}) {
  return html`<h4>Fit check</h4>
    <div class="verdict ${color}">
      <strong>${title}</strong>
      <p class="detail">${modelName} · ${detail}</p>
    </div>
    ${rows.map(renderRow)}`;
}

function renderMeasurements(rows) {
  return (
    rows.length > 0 &&
    html`<h4>Measurements</h4>
      ${rows.map(renderRow)}`
  );
}

function listRows({fitResult, measurementRows}) {
  return [...(fitResult?.rows ?? []), ...measurementRows];
}

function predatesEdit(view, models) {
  return view.models.some(({id, elementRef: {microversionId}}) =>
    models.some(
      model =>
        model.id === id && model.elementRef.microversionId !== microversionId,
    ),
  );
}

function renderView(view, index, models) {
  const {name, pictureUri, fitResult, measurementRows} = view;
  const isLong = listRows(view).length > MAX_SIDE_ROW_COUNT;
  const notes = [...listCaptionLines(view), describeDistortions(view)].filter(
    Boolean,
  );
  // WebKit ignores `break-after`, so the heading is inside the first view's block.
  return html`<section>
    <div class="summary">
      ${index === 0 && html`<h2>Views</h2>`}
      <h3><span class="number">${index + 1}</span> ${name}</h3>
      <div class="columns">
        ${pictureUri && html`<figure><img src="${pictureUri}" alt="${name}" /></figure>`}
        <div class="readings">
          ${notes.map(note => html`<p class="detail">${note}</p>`)}
          ${predatesEdit(view, models) && EDIT_WARNING}
          ${fitResult && renderFitResult(fitResult)}
          ${!isLong && renderMeasurements(measurementRows)}
        </div>
      </div>
    </div>
    ${isLong && renderMeasurements(measurementRows)}
  </section>`;
}

function renderEntry({title, detail, text, entries}) {
  return html`<div class="entry">
    <p><strong>${title}</strong> <span class="detail">${detail}</span></p>
    <p class="text" dir="auto">${text}</p>
    ${entries?.map(renderEntry)}
  </div>`;
}

function renderSection({title, note, entries}) {
  return html`<h2>${title}</h2>
    ${note && html`<p class="detail">${note}</p>`}
    ${entries.length > 0 ? entries.map(renderEntry) : html`<p>None.</p>`}`;
}

/**
 * The HTML of a Report whose views each have a `pictureUri`, or null. It refers to no
 * other resource. `page` has the `margin` in points.
 */
export function renderReport(report, {createdAt, units, page}) {
  const {title, models, views, sections} = report;
  const headerLines = report.headerLines ?? [format(createdAt, 'd MMMM yyyy')];
  const hasEstimate = views
    .flatMap(listRows)
    .some(({value}) => value.includes('≈'));
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta
          http-equiv="Content-Security-Policy"
          content="default-src 'none'; img-src data:; style-src 'unsafe-inline'" />
        <meta name="viewport" content="width=device-width" />
        <title>${title}</title>
        ${renderStyles(page)}
      </head>
      <body>
        <header>
          <p class="overline">Dryfit report</p>
          <h1>${title}</h1>
          ${headerLines.map(line => html`<p>${line}</p>`)}
        </header>
        ${models.length > 0 && renderModels(models, units)}
        ${
          hasEstimate &&
          html`<p class="detail note">
            Values marked ≈ are estimates. Confirm a tight fit on site with a
            tape measure.
          </p>`
        }
        ${views.map((view, index) => renderView(view, index, models))}
        ${sections.map(renderSection)}
      </body>
    </html>`.text;
}
