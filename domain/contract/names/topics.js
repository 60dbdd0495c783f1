/** The parts of what a user can read, each with a stamp that tells whether it has changed. */
export const TOPICS = {
  benefits: 'benefits',
  chat: 'chat',
  config: 'config',
  fleet: 'fleet',
  market: 'market',
  news: 'news',
  profile: 'profile',
  trips: 'trips',
};
