import formBodyPlugin from '@fastify/formbody';
import type { FastifyInstance } from 'fastify';
import type { ServerContext } from '../../infrastructure/context.ts';
import { submitDeletionForm } from './deletion-form.ts';
import { renderEmailPage } from './deletion-pages.ts';
import { sendPage } from './page-layout.ts';
import { renderPrivacyPage } from './privacy-page.ts';
import { renderTermsPage } from './terms-page.ts';

/** Serves the pages that the app stores require. The plugin confines the form parser to these routes. */
export async function registerLegalRoutes(app: FastifyInstance, context: ServerContext): Promise<void> {
  await app.register(async (pageApp) => {
    await pageApp.register(formBodyPlugin);
    pageApp.get('/privacy', (_request, reply) => sendPage(reply, renderPrivacyPage(context.settings)));
    pageApp.get('/terms', (_request, reply) => sendPage(reply, renderTermsPage(context.settings)));
    pageApp.get('/delete-account', (_request, reply) => sendPage(reply, renderEmailPage(context.settings)));
    pageApp.post('/delete-account', async (request, reply) => {
      const { status, page } = await submitDeletionForm(context, request);
      return sendPage(reply.status(status), page);
    });
  });
}
