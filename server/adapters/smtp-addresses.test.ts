import { field } from '@barbershop/core';
import { expect, it } from 'vitest';
import { startMailServer } from '../test/smtp';
import { smtpMail } from './smtp-mail';

it.each([
  ['sean.o’neill@example.com', "sean.o'neill@example.com"],
  ['a&b@example.com', 'a&b@example.com'],
  ['jan@ŻÓŁW.example', 'jan@żółw.example'],
])('accepts %s, and delivers to it', async (typed, address) => {
  const { url, received } = await startMailServer();
  await smtpMail(url).send({
    to: field.email.parse(typed),
    subject: 'Hello',
    text: 'Hello',
  });
  expect(received).toMatchObject([{ to: address }]);
});
