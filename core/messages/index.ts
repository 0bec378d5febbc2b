/** The wording of refusals, shared so that a form and the API say the same thing. */
import type { z } from 'zod';
import type { ErrorCode } from '../api/errors';
import { en } from './en';
import { pl } from './pl';

export const LOCALES = ['en', 'pl'] as const;
export type Locale = (typeof LOCALES)[number];
export type FieldProblem = keyof typeof en.fields;

const MESSAGES = { en, pl };

export const errorMessage = (code: ErrorCode, locale: Locale) =>
  MESSAGES[locale].errors[code];

export const dailyLimitMessage = (locale: Locale) =>
  MESSAGES[locale].dailyLimit;

export const fieldMessage = (name: FieldProblem, locale: Locale) =>
  MESSAGES[locale].fields[name];

/** Options that make a zod check report one of the messages above. */
export const problem = (name: FieldProblem) => ({ error: name });

const isProblem = (message: string): message is FieldProblem =>
  Object.hasOwn(en.fields, message);

function issueMessage(issue: z.core.$ZodIssue, locale: Locale): string {
  if (isProblem(issue.message)) return fieldMessage(issue.message, locale);
  if (issue.code === 'too_small' || issue.code === 'too_big') {
    const limit = issue.code === 'too_small' ? issue.minimum : issue.maximum;
    return fieldMessage(issue.code, locale).replace('{limit}', String(limit));
  }
  const isMissing = issue.message.endsWith('received undefined');
  return fieldMessage(isMissing ? 'required' : 'invalid', locale);
}

/** The first message for each field, by its dotted path. */
export function fieldMessages(
  issues: readonly z.core.$ZodIssue[],
  locale: Locale,
): Record<string, string> {
  const messages: Record<string, string> = {};
  for (const issue of issues) {
    messages[issue.path.join('.') || 'body'] ??= issueMessage(issue, locale);
  }
  return messages;
}
