/** Enough to start in production mode. Mail and cards lead to a closed port on this machine. */
export const PRODUCTION_SETTINGS = {
  PUBLIC_URL: 'https://wine.example.com',
  SESSION_SECRET: 'a secret that is only ever used in tests',
  SMTP_URL: 'smtp://127.0.0.1:1',
  MAIL_FROM: 'Wine Tasting Booking <hello@wine.example.com>',
  STRIPE_SECRET_KEY: 'sk_test_unused',
  STRIPE_API_URL: 'http://127.0.0.1:1',
};
