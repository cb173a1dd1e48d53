const PASSWORD = 'bladetime-dev';

/** The accounts that `startDevApi` seeds. */
export const TEST_LOGINS = {
  aviator: {email: 'aviator@example.com', password: PASSWORD},
  commander: {email: 'commander@example.com', password: PASSWORD},
};
