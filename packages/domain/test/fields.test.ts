import { describe, expect, test } from 'vitest';
import { diallable, FIELDS, normaliseEmail } from '../src/fields';

const rules = Object.entries(FIELDS);

describe.each(rules.filter(([, rule]) => 'min' in rule))('the number %s', (_name, rule: any) => {
  test('takes its own limits, and names itself past them', () => {
    expect([rule.min, rule.max].map(rule.problem)).toEqual([undefined, undefined]);
    for (const value of [rule.min - 1, rule.max + 1, NaN, Infinity]) {
      expect(rule.problem(value)).toContain(rule.label);
    }
  });
});

describe.each(rules.filter(([, rule]) => !('min' in rule)))('the text %s', (_name, rule: any) => {
  test('refuses nothing, too much, and what cannot be stored', () => {
    expect(rule.problem('')).toBe(`${rule.label} is required`);
    expect(rule.problem('x'.repeat(rule.max + 1))).toMatch(/can have up to/);
    expect(rule.problem('a\0b')).toMatch(/can't be saved/);
    expect(rule.problem('a\ud83db')).toMatch(/can't be saved/);
  });
});

test('length counts characters, not UTF-16 units', () => {
  expect(FIELDS.review_text.problem('🧱'.repeat(500))).toBeUndefined();
  expect(FIELDS.review_text.problem('🧱'.repeat(501))).toBe('Review can have up to 500 characters');
  expect(FIELDS.password.problem('🧱'.repeat(7))).toMatch(/at least 8/);
});

test('a count must be whole', () => {
  expect(FIELDS.quantity.problem(1.5)).toBe('Quantity must be a whole number');
});

test('emails ignore case and surrounding spaces', () => {
  expect(normaliseEmail(' Sam@Example.com ')).toBe('sam@example.com');
});

test.each(["o'neil+site@mail.example.co.uk", 'zoë@bücher.example'])('%s is an email', (email) => {
  expect(FIELDS.email.problem(email)).toBeUndefined();
});

test.each(['sam', 'sam@example', 'sam@example..com', 'a@example.com, b@example.com'])(
  '%s is no email',
  (email) => {
    expect(FIELDS.email.problem(email)).toMatch(/name@example.com/);
  },
);

test.each([
  ['+44 (0)7700 900123', '+447700900123'],
  ['(+44) 7700 900123', '+447700900123'],
  ['(202) 555-0100', '2025550100'],
  ['202.555.0100', '2025550100'],
  ['٠٧٧٠٠ ٩٠٠١٢٣', '07700900123'],
])('%s is a phone number that dials %s', (typed, dialled) => {
  expect(FIELDS.phone.problem(typed)).toBeUndefined();
  expect(diallable(typed)).toBe(dialled);
});

test.each(['12345', 'call me', '07700 900123 or 900124'])('%s is no phone number', (typed) => {
  expect(FIELDS.phone.problem(typed)).toMatch(/phone number/);
});
