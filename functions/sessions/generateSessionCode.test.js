import {generateSessionCode} from './generateSessionCode.js';

test('codes have six characters and use exactly A–Z and 2–9', async () => {
  const codes = await Promise.all(
    Array.from({length: 500}, () => generateSessionCode(async () => false)),
  );

  expect(new Set(codes.map(code => code.length))).toEqual(new Set([6]));
  expect(new Set(codes.join(''))).toEqual(
    new Set('23456789ABCDEFGHIJKLMNOPQRSTUVWXYZ'),
  );
});

test('a code that is in use is replaced', async () => {
  const candidates = [];

  const code = await generateSessionCode(async candidate => {
    candidates.push(candidate);
    return candidates.length < 3;
  });

  expect(code).toBe(candidates[2]);
});
