import jpeg from 'jpeg-js';

import {
  commentOnPart,
  getCommentField,
  getCommentRow,
  openComments,
  sendComment,
} from './support/comments.js';
import {
  attachDrawing,
  drawStroke,
  getDrawingCanvas,
  startDrawing,
} from './support/drawing.js';
import {
  cadControl,
  createUser,
  expect,
  getButton,
  restartApp,
  startSecondPhone,
  test,
} from './support/fixtures.js';
import {createPixelReader, getColorDistance} from './support/modelView.js';
import {
  DESK_HEIGHT_METERS,
  measureCameraDistance,
  measureExplodedDiagonal,
} from './support/session.js';
import {
  addModel,
  chooseScale,
  getModelRoomBounds,
  getPartScreenPoint,
  openPanel,
  placeModel,
  startWithPlacedModel,
  waitForIdleScene,
  waitForSheet,
} from './support/space.js';
import {findDevicePaths} from './support/storedData.js';
import {chooseViewOption} from './support/studioView.js';
import {placeGearDrive, startReview, WRITE_ACCESS} from './support/threads.js';
import {dragFinger, tapAt} from './support/touch.js';

const TEXT = 'Open this bore.';
const PEN_POINTS = [
  [0.1, 0.2],
  [0.25, 0.2],
  [0.4, 0.2],
];
const ARROW_POINTS = [
  [0.8, 0.9],
  [0.6, 0.7],
  [0.8, 0.5],
];

/** Returns the page of another user, who has placed the author's gear drive. */
async function startReader(launchApp, {documentId}) {
  const user = await createUser('Supplier');
  const cadAccount = await cadControl.createAccount({
    name: 'Supplier',
    samples: [],
  });
  await cadControl.shareDocument(documentId, cadAccount.id);
  const page = await startSecondPhone(launchApp, {user, cadAccount});
  await placeGearDrive(page);
  return page;
}

/** Resolves to `readColor([x, y])`, in fractions of the JPEG that `image` shows. */
async function readPicture(image) {
  const base64 = await image.evaluate(async ({src}) =>
    (await (await fetch(src)).bytes()).toBase64(),
  );
  const {data, width, height} = jpeg.decode(Buffer.from(base64, 'base64'));
  return ([x, y]) => {
    const offset = (Math.round(y * height) * width + Math.round(x * width)) * 4;
    return [...data.subarray(offset, offset + 3)];
  };
}

test.describe('a comment’s view', {tag: '@review'}, () => {
  test('is restored on a reader’s phone, and Undo reverts it', async ({
    launchApp,
    startApp,
  }) => {
    const author = await startReview(startApp);
    await placeGearDrive(author.page);
    await getButton(author.page, 'View in 3D').tap();
    await chooseViewOption(author.page, 'Top view');
    await openPanel(author.page, 'Explode');
    await author.page.getByRole('slider', {name: 'Explode'}).tap();
    await getButton(author.page, 'Explode').tap();
    await openComments(author.page);
    await sendComment(author.page, TEXT);
    await getCommentRow(author.page, TEXT).getByText('Saved').waitFor();
    const page = await startReader(launchApp, author);
    const assembledMeters = await measureExplodedDiagonal(page);
    const explodedMeters = await measureExplodedDiagonal(author.page);
    expect(explodedMeters).toBeGreaterThan(assembledMeters + 0.02);
    await openComments(page);

    await page.getByText(TEXT).tap();

    await page.getByText('View restored.', {exact: true}).waitFor();
    await expect
      .poll(() => measureExplodedDiagonal(page))
      .toBeCloseTo(explodedMeters, 3);
    await expect
      .poll(() => measureCameraDistance(page, author.page))
      .toBeLessThan(0.005);

    // The second tap renews the toast, and must keep the state that Undo returns to.
    await page.getByText(TEXT).tap();
    await getButton(page, 'Undo').tap();

    await expect(page.getByRole('img', {name: 'Room view'})).toBeVisible();
    await expect
      .poll(() => measureExplodedDiagonal(page))
      .toBeCloseTo(assembledMeters, 3);
  });
});

test.describe('a drawing', {tag: '@review'}, () => {
  test('reaches a reader as its author saw it', async ({
    launchApp,
    startApp,
  }) => {
    const author = await startReview(startApp, WRITE_ACCESS);
    await placeGearDrive(author.page);
    await openComments(author.page);
    await startDrawing(author.page);
    await drawStroke(author.page, PEN_POINTS);
    await getButton(author.page, 'Arrow').tap();
    await author.page.getByRole('radio', {name: 'Green'}).tap();
    await drawStroke(author.page, ARROW_POINTS);
    await drawStroke(author.page, [
      [0.1, 0.9],
      [0.2, 0.9],
      [0.5, 0.9],
    ]);
    await getButton(author.page, 'Undo').tap();
    const canvas = getDrawingCanvas(author.page);
    const {width, height} = await canvas.boundingBox();
    const readSeenPixel = createPixelReader(
      await canvas.screenshot({scale: 'css'}),
    );
    await attachDrawing(author.page);
    await sendComment(author.page, TEXT);
    await expect.poll(author.listEvents).toContain(`attach: ${TEXT}`);

    const page = await startReader(launchApp, author);
    await openComments(page);
    const readColor = await readPicture(
      getButton(page, 'Open picture').locator('img'),
    );

    expect(getColorDistance(readColor([0.2, 0.2]), [255, 59, 48])).toBeLessThan(
      30,
    );
    expect(
      getColorDistance(readColor([0.8, 0.7]), [62, 207, 142]),
    ).toBeLessThan(30);
    // Two corners, and a point of the undone arrow.
    for (const [x, y] of [
      [0.02, 0.02],
      [0.98, 0.98],
      [0.3, 0.9],
    ]) {
      const seenColor = readSeenPixel({x: x * width, y: y * height});
      expect(getColorDistance(readColor([x, y]), seenColor)).toBeLessThan(30);
    }
  });

  test('is discarded only after a confirmation, and leaves no file', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp, {
      sample: 'wallBracket',
    });
    await openComments(page);
    await getCommentField(page).fill(TEXT);
    await startDrawing(page);
    await drawStroke(page, PEN_POINTS);
    await getButton(page, 'Cancel').tap();
    await getButton(page, 'Keep drawing').tap();
    await expect(getButton(page, 'Undo')).toBeEnabled();
    await attachDrawing(page);
    const findPicturePaths = () => findDevicePaths(page, 'commentPictures/');
    // The draft and the file.
    await expect.poll(findPicturePaths).toHaveLength(2);

    await getButton(page, 'Remove picture').tap();
    await getButton(page, 'Remove').tap();

    await expect.poll(findPicturePaths).toEqual([]);
    await expect(getCommentField(page)).toHaveValue(TEXT);
  });
});

test.describe('markers', {tag: '@review'}, () => {
  test('a commented Wall bracket stays visible and draggable at Desk scale', async ({
    startApp,
  }) => {
    const {page} = await startWithPlacedModel(startApp, {
      sample: 'wallBracket',
    });
    await commentOnPart(page, 'Wall bracket', TEXT);
    await waitForIdleScene(page);
    // Deselects, so that the drag moves the model and not the part.
    await tapAt(page, {x: 40, y: 250});
    await expect(getButton(page, 'Details of Wall bracket')).toHaveCount(0);

    await chooseScale(page, 'Desk 1:10');

    const {x, y} = await getPartScreenPoint(page, 'Wall bracket');
    const marker = await getButton(
      page,
      'Comment 1 on Wall bracket',
    ).boundingBox();
    const gap = Math.max(
      marker.x - x,
      x - marker.x - marker.width,
      marker.y - y,
      y - marker.y - marker.height,
    );
    expect(gap).toBeGreaterThan(20);
    const {center} = await getModelRoomBounds(page);
    await dragFinger(page, {x, y}, {x: x + 100, y});
    const {center: draggedCenter} = await getModelRoomBounds(page);
    expect(
      Math.hypot(...center.map((value, axis) => value - draggedCenter[axis])),
    ).toBeGreaterThan(0.03);
  });

  test('appear on every model, cluster, and stay off after a restart', async ({
    startApp,
  }) => {
    const {page} = await startReview(startApp, {
      samples: ['gearDrive', 'wallBracket'],
    });
    const markers = page.getByRole('button', {
      name: /^(Comment \d on|\d comments near) /,
    });
    await placeGearDrive(page);
    await commentOnPart(page, 'Bracket L', 'Too thin.');
    await commentOnPart(page, 'Controller', 'Too tall.');
    await expect(markers).toHaveCount(2);
    await chooseScale(page, 'Desk 1:10');
    await getButton(page, 'Scale').tap();
    const [x, , z] = (await getModelRoomBounds(page)).center;
    await addModel(page, 'Wall bracket');
    await placeModel(page, 'desk', [x - 0.09, DESK_HEIGHT_METERS, z]);
    await commentOnPart(page, 'Wall bracket', TEXT);
    await expect(getButton(page, 'Comment 1 on Wall bracket')).toBeVisible();

    await getButton(page, '2 comments near Bracket L').tap();

    await expect(getCommentRow(page, 'Too thin.')).toBeVisible();
    await waitForSheet(page);
    await page.getByRole('switch', {name: 'Show markers'}).tap();
    await expect(markers).toHaveCount(0);
    await restartApp(page);
    await placeGearDrive(page);
    await expect(markers).toHaveCount(0);
  });
});
