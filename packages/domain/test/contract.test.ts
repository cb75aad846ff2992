import { expect, test } from 'vitest';
import { BidOffer, NewReview, PageQuery, ProductChanges, ProfileChanges, SignUp } from '../src/contract';
import { FIELDS } from '../src/fields';
import { fc } from './support';

test('an email is normalised, and a password is kept as typed', () => {
  expect(SignUp.parse({ email: ' Sam@Example.com ', password: ' two words ' })).toEqual({
    email: 'sam@example.com',
    password: ' two words ',
  });
});

test('an instant in any offset is stored in one form', () => {
  const offer = { fee_minor: 1, slot_start: '2027-07-01T08:00:00+01:00', slot_end: '2027-07-01T11:00:00Z' };
  expect(BidOffer.parse(offer)).toMatchObject({
    slot_start: '2027-07-01T07:00:00.000Z',
    slot_end: '2027-07-01T11:00:00.000Z',
  });
});

test.each(['tomorrow', '2027-02-30T08:00:00Z', '2027-07-01T08:00:00', '9999-12-31T23:59:59-12:00'])(
  '%s is refused as an instant',
  (slot_start) => {
    const { error } = BidOffer.safeParse({ fee_minor: 1, slot_start, slot_end: '2027-07-01T11:00:00Z' });
    expect(error?.issues[0].path).toEqual(['slot_start']);
  },
);

test('blank optional text is none, and a field left out stays out of a change', () => {
  expect(ProfileChanges.parse({ company: '  ' })).toEqual({ company: null });
  expect(ProductChanges.parse({ active: false })).toEqual({ active: false });
});

test('stock cannot be overwritten by an edit', () => {
  expect(ProductChanges.safeParse({ stock: 5 }).error?.issues[0].message).toMatch(/difference/);
});

test('a page holds 20 unless asked, and 100 at most', () => {
  expect(
    [{}, { limit: '100' }, { limit: '101' }].map((query) => PageQuery.safeParse(query).data?.limit),
  ).toEqual([20, 100, undefined]);
});

test('the server words a refusal as the form does', () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.integer({ min: -2, max: 8 }), fc.double({ min: 0, max: 6, noNaN: true })),
      (stars) => {
        expect(NewReview.safeParse({ stars }).error?.issues[0].message).toBe(FIELDS.stars.problem(stars));
      },
    ),
  );
});
