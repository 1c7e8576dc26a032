import { formatLength, parseLength } from './lengths';

describe('parseLength', () => {
  it.each([
    ['12.5', 12.5],
    [' 12.5 FT ', 12.5],
    [`12' 6"`, 12.5],
    [`12'6`, 12.5],
    [`12'-6"`, 12.5],
    ['12’ 6”', 12.5],
    ['12 ft 6 in', 12.5],
    ['12 feet 6 inches', 12.5],
    ['150 in', 12.5],
    ['1,200', 1200],
  ])('reads %j as %d feet', (text, expectedFeet) => {
    expect(parseLength(text)).toBe(expectedFeet);
  });

  it.each(['', 'ft', 'twelve', '-4', '12 6', `12' 14"`, '12 ft 6 ft', '4 m', '12,5'])(
    'rejects %j',
    (text) => {
      expect(parseLength(text)).toBeNull();
    },
  );
});

describe('formatLength', () => {
  it.each([
    [16, '16 ft'],
    [12.5, '12.5 ft'],
    [80 / 12, '6 ft 8 in'],
  ])('formats %d as %j', (feet, expectedText) => {
    expect(formatLength(feet)).toBe(expectedText);
  });
});
