import { FIELDS } from '@brickbid/domain/fields';
import { moneyStyleFor } from '@brickbid/domain/money';
import { validateYupSchema, yupToFormErrors } from 'formik';
import { object } from 'yup';
import { optionalText, requiredText, typedMoney, typedNumber } from '@/validators/rules';

const dollars = moneyStyleFor('USD', 'en-US');
const schema = object({
  name: requiredText(FIELDS.name),
  notes: optionalText(FIELDS.notes),
  quantity: typedNumber(FIELDS.quantity, dollars),
  price: typedMoney(FIELDS.unit_price_minor, dollars),
  refund: typedMoney(FIELDS.refund_minor, dollars).optional(),
});
const typed = { name: ' Sam ', notes: ' ', quantity: '12 000', price: '$1,250.00', refund: '' };
const errorsOf = (values) => validateYupSchema(values, schema).then(() => ({}), yupToFormErrors);

test('typed text casts to what the API takes', async () => {
  expect(await errorsOf(typed)).toEqual({});
  expect(schema.cast(typed)).toEqual({ name: 'Sam', notes: null, quantity: 12_000, price: 125_000 });
});

test.each([
  ['name', '  ', 'Name is required'],
  ['quantity', '', 'Quantity is required'],
  ['quantity', ' ', 'Quantity is required'],
  ['quantity', '1.5', 'Use a whole number'],
  ['quantity', 'many', 'Use digits only, such as 1250'],
  ['price', '0', 'Unit price must be more than 0'],
  ['refund', '1.0055', 'Use at most 2 decimal places'],
])('%s typed as %j says why it is refused', async (field, text, message) => {
  expect(await errorsOf({ ...typed, [field]: text })).toEqual({ [field]: message });
});
