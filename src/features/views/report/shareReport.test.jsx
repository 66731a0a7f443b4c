import {DEFAULT_VIEW_STATE} from 'dryfit-functions/shared/layoutSchema';
import {range, sumBy} from 'es-toolkit';

import {selectModels} from '../../models';
import {
  changeActiveModel,
  createCadId,
  createElementRef,
} from '../../models/__fixtures__/testStore';
import {unitsChanged} from '../../preferences';
import {selectOpenViews} from '../viewSelectors';
import {createViewsStore} from '../__fixtures__/testViews';
import {shareReport} from './shareReport';

/** Shares a report of the open views, and resolves to its HTML. */
async function printReport({store, services}, fields) {
  const views = selectOpenViews(store.getState());
  await store.dispatch(
    shareReport({title: 'Bay', models: [], views, sections: [], ...fields}),
  );
  return services.printing.savePdf.mock.lastCall[0];
}

const getText = html => html.replace(/<[^>]*>/g, ' ').replace(/\s+/g, ' ');

beforeEach(() => jest.useFakeTimers({now: new Date(2027, 0, 9, 12)}));

test('lists the document, version, configuration and size of a model', async () => {
  const elementRef = createElementRef('Frame', {
    documentName: 'Line 4',
    versionId: createCadId('V2'),
    versionName: 'V2',
    configurationName: 'Long',
  });

  const html = await printReport(createViewsStore(), {
    models: [{elementRef, sizeMeters: [2, 0.75, 1.5]}],
  });

  expect(getText(html)).toContain('Frame Line 4 V2 Long 2000 × 750 × 1500 mm');
});

test('escapes every text field', async () => {
  const text = '"><u>A & B</u>';
  const elementRef = {
    name: text,
    documentName: text,
    versionName: text,
    configurationName: text,
  };
  const row = {title: text, detail: text, value: text, color: text, text};
  const view = {
    name: text,
    createdAt: 0,
    models: [{elementRef, scale: 1, viewState: DEFAULT_VIEW_STATE}],
    measurementRows: [row],
    fitResult: {...row, modelName: text, rows: [row]},
  };

  const html = await printReport(createViewsStore(), {
    title: text,
    models: [{elementRef}],
    views: [view],
    sections: [{title: text, note: text, entries: [{...row, entries: [row]}]}],
  });

  expect(html).toContain('&quot;&gt;&lt;u&gt;A &amp; B&lt;/u&gt;');
  expect(html).not.toContain('<u>');
});

test('lists replies after their comment', async () => {
  const reply = {title: 'Ben', text: 'Yes.'};
  const comment = {title: 'Ada', text: 'Wider?', entries: [reply]};

  const html = await printReport(createViewsStore(), {
    sections: [{title: 'Comments', entries: [comment]}],
  });

  expect(getText(html)).toContain('Ada Wider? Ben Yes.');
});

test('lists a view whose picture file is missing', async () => {
  const app = createViewsStore();
  await app.addView('Front');
  await app.services.files.removePath('views');

  expect(getText(await printReport(app))).toContain('1 Front');
});

test('notes how a view differs from the design', async () => {
  const app = createViewsStore();
  changeActiveModel(app.store, {explode: 0.5, hiddenPartIds: ['Lid']});
  await app.addView('Front');

  expect(await printReport(app)).toContain('>Exploded · Parts hidden<');
});

test.each([
  [true, createCadId('Edit')],
  [false, null],
])(
  'marks a view as older than an edit: %s',
  async (expected, microversionId) => {
    const app = createViewsStore();
    await app.addView('Front');
    const [{id, elementRef}] = selectModels(app.store.getState());

    const html = await printReport(app, {
      models: [{id, elementRef: {...elementRef, microversionId}}],
    });

    expect(html.includes('edited after this view')).toBe(expected);
  },
);

test('scales 50 pictures to 20 megapixels in total', async () => {
  const app = createViewsStore();
  for (const index of range(50)) {
    await app.addView(`View ${index}`);
  }

  await printReport(app);

  const pixelCount = sumBy(
    app.services.images.saveJpeg.mock.calls,
    ([_uri, {width, height}]) => width * height,
  );
  expect(pixelCount / 1e6).toBeCloseTo(20, 0);
});

test.each([
  ['mm', {width: 595, height: 842}],
  ['in', {width: 612, height: 792}],
])('uses the paper size for %s', async (units, expected) => {
  const app = createViewsStore();
  app.store.dispatch(unitsChanged(units));

  await printReport(app);

  expect(app.services.printing.savePdf.mock.lastCall[1]).toMatchObject(
    expected,
  );
});

test.each([
  ['Halle Süd', 'Halle-Süd'],
  ['../50% #1?', '50-1'],
  ['***', 'Dryfit'],
])('names the file of %j', async (title, expected) => {
  const app = createViewsStore();

  await printReport(app, {title});

  expect(app.services.sharing.shareFile).toHaveBeenCalledWith(
    `memory://snapshots/${expected}-2027-01-09.pdf`,
    'application/pdf',
  );
});
