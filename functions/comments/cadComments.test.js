import {cadCommentSchema} from './cadComments.js';

function parseAttachment(fields) {
  return cadCommentSchema.parse({
    id: 'cad-1',
    createdAt: '2026-03-10T12:00:00.000+00:00',
    attachment: {id: 'file-1', ...fields},
  }).attachment;
}

test.each([
  [{fileName: 'Bore v1.2.JPG', mimeType: 'image/jpeg'}, 'jpg'],
  [{fileName: 'Bore v1.2', mimeType: 'image/png'}, 'png'],
  [{mimeType: 'image/gif'}, 'gif'],
])('the attachment %j has the extension %s', (fields, extension) => {
  expect(parseAttachment(fields)).toEqual({id: 'file-1', extension});
});

test('an attachment that is not a picture is null', () => {
  const fields = {fileName: 'Quote.pdf', mimeType: 'application/pdf'};
  expect(parseAttachment(fields)).toBeNull();
});
