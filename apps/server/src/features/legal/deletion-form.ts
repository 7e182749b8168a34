import { ORPCError } from '@orpc/server';
import { DELETION_CONFIRMATION, isDeletionConfirmed } from '@streetglow/api/contracts/account-deletion';
import { emailSchema } from '@streetglow/api/contracts/auth';
import { type } from '@streetglow/api/schema';
import type { FastifyRequest } from 'fastify';
import { getClientAddress } from '../../infrastructure/client-address.ts';
import type { ServerContext } from '../../infrastructure/context.ts';
import { consumePoint } from '../../infrastructure/rate-limit.ts';
import { deleteAccountByEmail } from '../account-deletion/account-deletion.ts';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-codes.ts';
import { renderCompletionPage, renderConfirmationPage, renderEmailPage, type DeletionForm } from './deletion-pages.ts';
import type { Page } from './page-layout.ts';

type FormResponse = { status: number; page: Page };
type FormFailure = { status: number; message: string };

const formSchema = type({
  step: "'send-code' | 'confirm'",
  email: "string = ''",
  code: "string = ''",
  confirmation: "string = ''",
});

const FAILURE_BY_ERROR_CODE: Record<string, FormFailure> = {
  TOO_MANY_REQUESTS: { status: 429, message: 'Too many attempts. Try again later.' },
  SERVICE_UNAVAILABLE: { status: 503, message: 'We couldn’t send the e-mail. Try again in a moment.' },
};

/** Handles both steps of the deletion form. A failure returns the same step with the typed values and a message. */
export async function submitDeletionForm(context: ServerContext, request: FastifyRequest): Promise<FormResponse> {
  const { settings } = context;
  const fields = formSchema(request.body);
  if (fields instanceof type.errors) return { status: 400, page: renderEmailPage(settings) };

  const email = emailSchema(fields.email);
  if (email instanceof type.errors) {
    return {
      status: 400,
      page: renderEmailPage(settings, fields.email, 'Enter an e-mail address like name@example.com.'),
    };
  }

  const form = { ...fields, email };
  try {
    await consumePoint(context.requestLimiter, getClientAddress(request));
    if (form.step === 'confirm') return await confirmDeletion(context, form);
    await sendSignInCode(context, email, getClientAddress(request), 'accountDeletion');
    return { status: 200, page: renderConfirmationPage(form) };
  } catch (error) {
    const { status, message } = toFormFailure(context, error);
    if (form.step === 'confirm') return { status, page: renderConfirmationPage(form, { code: message }) };
    return { status, page: renderEmailPage(settings, email, message) };
  }
}

async function confirmDeletion(context: ServerContext, form: DeletionForm): Promise<FormResponse> {
  // This check comes first, so that a typo in the confirmation does not consume the code.
  if (!isDeletionConfirmed(form.confirmation)) {
    const errors = { confirmation: `Type the word ${DELETION_CONFIRMATION}.` };
    return { status: 400, page: renderConfirmationPage(form, errors) };
  }

  const isCodeValid = await consumeSignInCode(context, form.email, form.code.replaceAll(/\s/g, ''), 'accountDeletion');
  if (!isCodeValid) return { status: 400, page: renderConfirmationPage(form, { code: 'Code invalid or expired' }) };

  await deleteAccountByEmail(context, form.email);
  return { status: 200, page: renderCompletionPage(form.email) };
}

function toFormFailure({ logger }: ServerContext, error: unknown): FormFailure {
  const failure = error instanceof ORPCError ? FAILURE_BY_ERROR_CODE[error.code] : undefined;
  if (failure) return failure;
  logger.error({ err: error }, 'the account deletion form failed');
  return { status: 500, message: 'Something went wrong. Try again.' };
}
