import { MINUTE, SERVER_TIME_HEADER } from '@barbershop/core';
import cors from 'cors';
import { ipKeyGenerator, rateLimit } from 'express-rate-limit';
import helmet from 'helmet';
import { Refusal } from '../errors';

/** From one address. Twenty devices that all reload on a change every second make 3,600. */
export const REQUESTS_PER_MINUTE = 6000;

export const LOOPBACK_ORIGIN =
  /^https?:\/\/(localhost|127\.0\.0\.1|\[::1\])(:\d+)?$/;

export const securityHeaders = (sentryDsn?: string) =>
  helmet({
    contentSecurityPolicy: {
      directives: {
        connectSrc: [
          "'self'",
          ...(sentryDsn ? [new URL(sentryDsn).origin] : []),
        ],
        fontSrc: ["'self'", 'data:'],
        // react-native-web writes its styles into the page.
        styleSrc: ["'self'", "'unsafe-inline'"],
        // It would break a salon's own network, which has no TLS.
        upgradeInsecureRequests: null,
      },
    },
    // The operator's other subdomains are not ours to bind.
    strictTransportSecurity: { includeSubDomains: false },
  });

export const allowOrigins = (origins: (string | RegExp)[]) =>
  cors({
    origin: origins,
    exposedHeaders: [SERVER_TIME_HEADER, 'Retry-After'],
    maxAge: 7200,
  });

export const floodLimit = () =>
  rateLimit({
    windowMs: MINUTE,
    limit: REQUESTS_PER_MINUTE,
    // A monitor must not be refused because users are, nor the other way round.
    keyGenerator: ({ ip = '', path }) =>
      `${ipKeyGenerator(ip)} ${path === '/api/health'}`,
    standardHeaders: true,
    legacyHeaders: false,
    // Its checks print addresses, and take a forged header for a bad setting.
    validate: false,
    handler: (_request, _response, next) => next(new Refusal('rate_limited')),
  });
