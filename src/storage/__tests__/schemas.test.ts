import { checkInsSchema } from '../schemas';

it.each([
  null,
  '2027-03-01',
  { localDate: '2027-03-01' },
  { localDate: '2027-02-29', at: 0 },
  { localDate: '1969-12-30', at: 0 },
  { localDate: '2027-03-01', at: -1 },
  { localDate: '2027-03-01', at: 0.5 },
])('rejects %j as a check-in', checkIn => {
  expect(checkInsSchema.safeParse([checkIn]).success).toBe(false);
});

it('drops unknown keys from a check-in', () => {
  expect(
    checkInsSchema.parse([{ localDate: '2027-03-01', at: 0, note: 'x' }]),
  ).toEqual([{ localDate: '2027-03-01', at: 0 }]);
});
