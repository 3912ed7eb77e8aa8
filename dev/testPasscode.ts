export const TEST_PASSCODE = '1234';
