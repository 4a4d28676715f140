const MIDSUMMER_NOON_UTC = Date.UTC(2025, 5, 21, 12);

test('setTimeZone changes the local time', () => {
  setTimeZone('Asia/Tokyo');

  expect(new Date(MIDSUMMER_NOON_UTC).getHours()).toBe(21);
});

test('a test starts in London time', () => {
  expect(new Date(MIDSUMMER_NOON_UTC).getHours()).toBe(13);
});
