import express, { type Express, type Request, type Router } from 'express';
import type { Dependencies } from './dependencies.ts';
import { NotFoundError } from './http/errors.ts';
import { createHealthRouter } from './http/health.ts';
import { API_PREFIX } from './http/openApi.ts';
import { createProblemHandler } from './http/problem.ts';
import { createRequestLog } from './http/requestLog.ts';
import { createSecurityHeaders } from './http/securityHeaders.ts';
import { serveSinglePageApp } from './http/singlePageApp.ts';
import { routes } from './routes.ts';

function rejectUnknownRoute(request: Request): never {
  throw new NotFoundError(
    'route',
    `${request.method} ${request.baseUrl}${request.path}`,
  );
}

function createApiRouter(dependencies: Dependencies): Router {
  const router = express.Router();
  for (const route of routes) {
    router[route.method](route.path, (request, response) => {
      response.setHeader('Cache-Control', 'no-store');
      return route.handleRequest(dependencies, request, response);
    });
  }
  return router.use(rejectUnknownRoute);
}

/** One origin for the API, the admin console and the web version. */
export function createApp(dependencies: Dependencies): Express {
  const { config, logger, database } = dependencies;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', config.TRUSTED_PROXY_COUNT);
  app.use(createRequestLog(logger), createSecurityHeaders());
  app.use(API_PREFIX, createApiRouter(dependencies));
  app.use(createHealthRouter(database));
  app.use(
    '/admin',
    serveSinglePageApp(config.ADMIN_DIRECTORY),
    rejectUnknownRoute,
  );
  app.use(serveSinglePageApp(config.WEB_DIRECTORY), rejectUnknownRoute);
  app.use(createProblemHandler(logger));
  return app;
}
