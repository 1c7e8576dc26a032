import {
  emailSchema,
  moneySchema,
  phoneSchema,
  quantitySchema,
  taxRateSchema,
} from './fieldSchemas';

it('converts a typed amount to cents', () => {
  expect(moneySchema.validateSync('$1,200.50')).toBe(120050);
});

it('trims and lowercases an email', () => {
  expect(emailSchema.validateSync(' Dana@Example.COM ')).toBe('dana@example.com');
});

it.each(Object.entries({ emailSchema, moneySchema, phoneSchema }))(
  '%s converts a blank field to null',
  (name, schema) => {
    expect(schema.validateSync('  ')).toBeNull();
  },
);

it.each([
  ['', 'Enter a price', moneySchema.required('Enter a price')],
  ['ten', 'Enter an amount such as 1,200.50', moneySchema],
  ['-1', 'Enter $0 or more', moneySchema],
  ['0', 'Enter more than 0', quantitySchema],
  ['25.01%', 'Enter 0% to 25%', taxRateSchema],
  ['dana@example', 'Enter a valid email address', emailSchema],
  ['555', 'Enter a valid phone number', phoneSchema],
])('rejects %j with "%s"', (text, message, schema) => {
  expect(() => schema.validateSync(text)).toThrow(message);
});
