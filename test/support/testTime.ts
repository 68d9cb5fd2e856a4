/** 15 March 2027 at 10:00 local time. The fake clock and the factories start from it. */
export const TEST_TIME = new Date(2027, 2, 15, 10);
