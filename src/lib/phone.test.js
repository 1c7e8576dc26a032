import { formatPhone } from './phone';

it.each(['5550100199', '+1 555.010.0199'])('formats %s in the North American style', (phone) => {
  expect(formatPhone(phone)).toBe('(555) 010-0199');
});

it('leaves an international number unchanged', () => {
  expect(formatPhone('+44 20 7946 0958')).toBe('+44 20 7946 0958');
});
