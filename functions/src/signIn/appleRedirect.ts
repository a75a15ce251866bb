import { onRequest } from 'firebase-functions/https';
import { z } from 'zod';
import { APPLE_RETURN_LINK, appleCodeSchema } from '@/domain/signIn/apple';
import { nameSchema } from '@/domain/values/text';

const answerSchema = z
  .union([
    z.object({ code: appleCodeSchema, id_token: z.string().max(4000) }),
    z.object({ error: z.string().max(100) }),
  ])
  .and(z.object({ state: z.string().max(100) }));
const personSchema = z.object({ name: z.object({ firstName: nameSchema }) });

function firstNameIn(form: { user: string }): string {
  try {
    return personSchema.parse(JSON.parse(form.user)).name.firstName;
  } catch {
    return '';
  }
}

/** Takes the form that Apple's page posts and sends it on to the app, which checks its state. */
export const appleRedirect = onRequest((request, response) => {
  const answer = answerSchema.safeParse(request.method === 'POST' && request.body).data;
  if (!answer) return void response.sendStatus(400);
  const query = new URLSearchParams({ ...answer, firstName: firstNameIn(request.body) });
  response.set('Cache-Control', 'no-store').redirect(303, `${APPLE_RETURN_LINK}?${query}`);
});
